import { align } from './align.js';
import { createClickMask } from './createClickMask.js';
import { createListener } from './createListener.js';
import { judge, missed } from './judge.js';
import { extentOf, soundsOf } from './sounds.js';
import { sustainOf } from './sustain.js';

const LOOK_AHEAD_MS = 230;
const EARLY_MS = 500;
const MEMORY_MS = 2000;

export function createScorer(options) {
  const { notes, unscored = [], clicksMs = [] } = options;
  const { onVerdict, isOwnSound } = options;
  const targets = [
    ...notes.map((note, index) => ({ index, ...note, scored: true })),
    ...unscored,
  ].sort((a, b) => a.onsetMs - b.onsetMs);
  const { push, trace, tones } = createListener(options, screen, onHeard);
  const mask = createClickMask(clicksMs, targets[0]?.onsetMs, trace.windowMs);
  let originMs = 0;
  let nowMs = -Infinity;
  let next = 0;
  let usedUpTo = -1;
  let lagMs = 0;

  function screen(frame) {
    nowMs = frame.atMs - originMs;
    mask.update(nowMs, frame.db);
    if (frame.hz !== null && (mask.covers || isOwnSound?.(frame))) {
      frame.hz = null;
    }
    return mask.disturbs;
  }

  function judgeNext() {
    const target = targets[next];
    const ahead = [];
    for (let t = next; targets[t]?.onsetMs < nowMs + EARLY_MS; t++) {
      ahead.push({ ...targets[t], onsetMs: targets[t].onsetMs + originMs });
    }
    next += 1;
    const sounds = soundsOf(trace, tones).filter((s) => s.first > usedUpTo);
    const [chosen, ...later] = align(ahead, sounds, lagMs);
    if (chosen < 0) {
      return missed(target);
    }
    const limit = later.find((s) => s >= 0) ?? sounds.length;
    const note = extentOf(sounds, chosen, limit);
    note.untilMs = sounds[limit]?.onsetMs;
    const errorMs = Math.round(note.onsetMs - ahead[0].onsetMs);
    usedUpTo = note.first;
    lagMs += 0.3 * (Math.max(-100, Math.min(250, errorMs)) - lagMs);
    const sustain = sustainOf(trace, note);
    return sustain ? judge(target, sustain, errorMs, options) : missed(target);
  }

  function onHeard(frame) {
    while (next < targets.length) {
      const { onsetMs, durationMs, scored } = targets[next];
      if (nowMs < onsetMs + durationMs + LOOK_AHEAD_MS) {
        break;
      }
      const verdict = judgeNext();
      if (scored) {
        onVerdict(verdict);
      }
    }
    const keepFromMs =
      Math.min(frame.atMs, (targets[next]?.onsetMs ?? Infinity) + originMs) -
      MEMORY_MS;
    while (tones.length > 1 && trace.timeOf(tones[0].last) < keepFromMs) {
      tones.shift();
    }
  }

  function finish() {
    while (targets[next]?.onsetMs <= nowMs) {
      const { onsetMs, durationMs, scored } = targets[next];
      const verdict = judgeNext();
      if (verdict.verdict === 'missed' && nowMs < onsetMs + durationMs) {
        break;
      }
      if (scored) {
        onVerdict(verdict);
      }
    }
    next = targets.length;
  }

  function setOrigin(streamMs) {
    originMs = streamMs;
  }

  return { push, setOrigin, finish };
}
