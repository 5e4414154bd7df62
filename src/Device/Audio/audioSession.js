import { NativeModules, Platform } from 'react-native';

// Longer than the gap between two tapped tones, or a setup and its session.
export const IDLE_MS = 3000;

let holders = 0;
let timer = null;

/**
 * On iOS, playing or listening interrupts the user's music, which only resumes
 * once the audio session is given back. That is done when nothing has held it
 * for a while. Android's recorder gives its audio focus back by itself.
 *
 * @returns {() => void} Ends the hold. Call it once.
 */
export function holdAudioSession() {
  holders += 1;
  clearTimeout(timer);
  return function release() {
    holders -= 1;
    if (holders === 0 && Platform.OS === 'ios') {
      timer = setTimeout(
        () => NativeModules.RNAudioRecord.releaseSession(),
        IDLE_MS,
      );
    }
  };
}
