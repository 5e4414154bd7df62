import { foldCents } from '../Music/frequency.js';
import { slot } from './createTrace.js';
import { attackAt, traceOnset } from './onset.js';

export const SAME_PITCH_CENTS = 50;
const CHANGE_FRAMES = 3;
const MAX_GAP_FRAMES = 8;
const ATTACK_DELAY = 4;

export function createToneFinder(trace) {
  const tones = [];
  const rival = { first: 0, last: -1, count: 0, cents: 0 };
  let current = null;

  function absorb(tone, n, cents) {
    tone.count += 1;
    tone.cents += foldCents(cents - tone.cents) / Math.min(tone.count, 25);
    tone.last = n;
  }

  function begin() {
    const { first, last, count, cents } = rival;
    const previous = current;
    current = {
      first,
      last,
      count,
      cents,
      attack: 0,
      onsetMs: 0,
      split: false,
    };
    current.onsetMs = traceOnset(trace, current, previous);
    tones.push(current);
    rival.count = 0;
  }

  function follow(n) {
    const cents = trace.cents[slot(n)];
    if (Number.isNaN(cents)) {
      return;
    }
    const open = current !== null && n - current.last <= MAX_GAP_FRAMES;
    if (open && Math.abs(cents - current.cents) <= SAME_PITCH_CENTS) {
      absorb(current, n, cents);
      if (n - rival.last > 1) rival.count = 0;
      return;
    }
    const agrees =
      rival.count > 0 &&
      n - rival.last <= 3 &&
      Math.abs(foldCents(cents - rival.cents)) <= SAME_PITCH_CENTS;
    if (agrees) {
      absorb(rival, n, cents);
      rival.cents = cents + foldCents(rival.cents - cents);
    } else {
      rival.first = n;
      rival.last = n;
      rival.count = 1;
      rival.cents = cents;
    }
    if (rival.count >= CHANGE_FRAMES) {
      begin();
    }
  }

  function splitAtAttack(n) {
    if (current === null || n < current.first + 2 || current.last < n + 2) {
      return;
    }
    const attack = attackAt(trace, n);
    if (attack > 0) {
      const { last, cents } = current;
      const count = last - n;
      current.last = n - 1;
      current.count = Math.max(1, current.count - count);
      const onsetMs = trace.timeOf(n) - 10;
      current = {
        first: n + 1,
        last,
        count,
        cents,
        attack,
        onsetMs,
        split: true,
      };
      tones.push(current);
    }
  }

  function update() {
    const n = trace.count - 1;
    follow(n);
    splitAtAttack(n - ATTACK_DELAY);
  }

  return { tones, update };
}
