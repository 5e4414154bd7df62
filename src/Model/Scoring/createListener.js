import { hzToMidi, midiToHz } from '../Music/frequency.js';
import { createFrameSource } from '../Pitch/createFrameSource.js';
import { isPlayed, NOTE_FRAMES } from '../Pitch/createSoundFinder.js';
import { createToneFinder } from './createToneFinder.js';
import { createTrace } from './createTrace.js';

// The pitch that is due needs only these odds of being a string to be shown.
const DUE_ODDS = -1.5;
const DUE_CENTS = 60;
// It is shown while its level is still moving, even if it may prove a machine.
const UNSETTLED_FRAMES = 4;
// Within this many frames of the player's last note, any pitch needs only these.
const NEXT_FRAMES = 6;
const NEXT_ODDS = 0;

/**
 * What both scorers share: turns samples into readings, a trace and tones. The
 * readings have a pitch only while the player sounds. The trace and the tones
 * hold every pitch, since a sound may prove to be the player's later.
 *
 * @param {object} options A scorer's options, and a frame source's `opensEarly`.
 * @param {function} screen Sees each frame first. It may take away its `hz`,
 *   and returns whether a click disturbs it.
 * @param {function} onHeard Called once the frame is in the trace and tones.
 * @param {function(): ?number} [dueCents] The `targetCents` of the note to be
 *   played now, which is listened for more closely.
 */
export function createListener(options, screen, onHeard, dueCents) {
  const { sampleRate, instrument, referenceHz, opensEarly, onReading } =
    options;
  const source = createFrameSource({
    sampleRate,
    instrument,
    opensEarly,
    screen,
    dueHz: () => midiToHz((dueCents?.() ?? NaN) / 100, referenceHz),
    onFrame,
  });
  const trace = createTrace(source);
  const finder = createToneFinder(trace);
  let playedAt = -Infinity;

  function isDue(sound, cents) {
    return sound?.odds > DUE_ODDS && Math.abs(cents - dueCents?.()) < DUE_CENTS;
  }

  /** Whether a sound is probably the player's next note, though still too new. */
  function isNext({ sound, isClicked }) {
    return (
      trace.count - playedAt < NEXT_FRAMES &&
      sound?.odds > NEXT_ODDS &&
      !sound.mayBeMachine &&
      !isClicked
    );
  }

  function onFrame(frame) {
    const { hz, sound } = frame;
    const cents = hz === null ? NaN : 100 * hzToMidi(hz, referenceHz);
    const due = isDue(sound, cents);
    const played = isPlayed(sound) || (due && !sound.mayBeMachine);
    const shown =
      played || isNext(frame) || (due && frame.flatFrames < UNSETTLED_FRAMES);
    if (isPlayed(sound) && sound.frames >= NOTE_FRAMES) {
      playedAt = trace.count;
    }
    trace.add(frame, cents, played, shown);
    finder.update();
    frame.hz = shown ? hz : null;
    onReading?.(frame);
    onHeard(frame);
  }

  return { push: source.push, trace, tones: finder.tones };
}
