import { crossBridge, EMITTER } from './bridge';

const HEADER_BYTES = 54;
const BYTE_RATE_OFFSET = 28;

/** RNSound's native half: AVAudioPlayer, or Android's MediaPlayer. */
export function createPlayers(platform, disk) {
  const byKey = new Map();

  function answer(callback, ...values) {
    crossBridge().then(() => callback(...values));
  }

  const players = {
    /** How long after `play` the position begins to move. */
    startLatencyMs: 120,
    get all() {
      return [...byKey.values()];
    },

    advance(ms) {
      for (const player of players.all.filter((each) => each.isPlaying)) {
        player.elapsedMs += ms;
        if (!player.isLooping && player.elapsedMs >= player.durationMs) {
          player.isPlaying = false;
          answer(player.onEnd, true);
        }
      }
    },

    module: {
      ...EMITTER,
      getDirectories: () => ({}),
      prepare(path, key, options, callback) {
        const file = disk.files.get(path);
        if (file?.toString('latin1', 0, 4) !== 'RIFF') {
          answer(callback, { code: -1, message: 'resource not found' }, null);
          return;
        }
        const duration =
          (file.length - HEADER_BYTES) / file.readUInt32LE(BYTE_RATE_OFFSET);
        byKey.set(key, { file, durationMs: duration * 1000, elapsedMs: 0 });
        answer(callback, null, { duration });
      },
      play(key, onEnd) {
        const player = byKey.get(key);
        if (!player.isPlaying) {
          const elapsedMs = (player.soughtMs ?? 0) - players.startLatencyMs;
          Object.assign(player, {
            isPlaying: true,
            elapsedMs,
            onEnd,
            soughtMs: 0,
          });
        } else if (platform === 'ios') {
          player.onEnd = onEnd;
        }
      },
      stop(key, callback) {
        Object.assign(byKey.get(key), { isPlaying: false, elapsedMs: 0 });
        answer(callback);
      },
      setCurrentTime(key, seconds) {
        byKey.get(key).soughtMs = 1000 * seconds;
      },
      release(key) {
        byKey.delete(key);
      },
      getCurrentTime(key, callback) {
        const { elapsedMs, durationMs, isPlaying } = byKey.get(key);
        const ms = Math.floor(Math.max(0, elapsedMs) % durationMs);
        answer(callback, ms / 1000, isPlaying);
      },
      [platform === 'ios' ? 'setNumberOfLoops' : 'setLooping'](key, loops) {
        byKey.get(key).isLooping = Boolean(loops);
      },
    },
  };
  return players;
}
