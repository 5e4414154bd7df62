import { decodeWav } from '../../Model/Sound/testing/decodeWav.js';

function decode(wav) {
  const { sampleRate, pcm: samples } = decodeWav(wav);
  const durationMs = (samples.length / sampleRate) * 1000;
  return { sampleRate, samples, durationMs };
}

/** The speaker in tests. Its time passes only as the microphone is fed. */
export const fakeSpeaker = {
  /** Every sound loaded and not yet released. */
  loaded: [],
  /** Every play so far: `{sampleRate, samples, durationMs, loop}`. */
  played: [],
  /** How long after `play` a sound begins to move. */
  startLatencyMs: 0,
  /** While set, loading rejects with it. */
  failure: null,

  get playing() {
    return this.loaded.filter((sound) => sound.playback);
  },

  advance(ms) {
    this.playing.forEach((sound) => {
      const { playback } = sound;
      if (!playback) {
        return;
      }
      playback.elapsedMs += ms;
      if (!playback.loop && playback.elapsedMs >= sound.durationMs) {
        sound.playback = null;
        playback.onEnd?.();
      }
    });
  },

  reset() {
    Object.assign(this, {
      loaded: [],
      played: [],
      startLatencyMs: 0,
      failure: null,
    });
  },
};

export async function loadSound(wav) {
  if (fakeSpeaker.failure) {
    throw fakeSpeaker.failure;
  }
  const audio = decode(wav);
  const sound = { ...audio, playback: null };
  fakeSpeaker.loaded.push(sound);
  return {
    play({ loop = false, fromMs = 0, onEnd } = {}) {
      if (fakeSpeaker.loaded.includes(sound)) {
        const elapsedMs = fromMs - fakeSpeaker.startLatencyMs;
        sound.playback = { loop, onEnd, elapsedMs };
        fakeSpeaker.played.push({ ...audio, loop });
      }
    },
    stop() {
      sound.playback = null;
    },
    async positionMs() {
      const elapsedMs = sound.playback?.elapsedMs;
      return elapsedMs > 0 ? elapsedMs % sound.durationMs : null;
    },
    release() {
      sound.playback = null;
      fakeSpeaker.loaded = fakeSpeaker.loaded.filter((each) => each !== sound);
    },
  };
}
