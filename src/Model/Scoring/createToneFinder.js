import { foldCents } from '../Music/frequency.js';
import { slot } from './createTrace.js';
import { attackAt, dipBefore, loudest, traceOnset } from './onset.js';

export const SAME_PITCH_CENTS = 50;
const CHANGE_FRAMES = 3;
const MAX_GAP_FRAMES = 8;
const ATTACK_DELAY = 7;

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
    current = { first, last, count, cents, attack: 0, onsetMs: 0 };
    current.onsetMs = traceOnset(trace, current, previous);
    if (previous && Math.abs(foldCents(cents - previous.cents)) < 80) {
      for (
        let n = Math.max(first - 12, Math.min(previous.last - 1, first - 4));
        n < first;
        n++
      )
        current.attack = Math.max(
          current.attack,
          1 *
            (loudest(trace, first, last) -
              trace.dipDb[slot(n)] +
              25 *
                (trace.clicked[slot(n)]
                  ? 0
                  : Math.min(0.3, 1 - trace.clarity[slot(n)]))),
        );
    }
    tones.push(current);
    rival.count = 0;
  }

  function follow(n) {
    const cents = trace.cents[slot(n)];
    if (Number.isNaN(cents)) {
      return;
    }
    const open = current !== null && n - current.last <= MAX_GAP_FRAMES;
    if (open && Math.abs(cents - current.cents) <= 50) {
      absorb(current, n, cents);
      if (n - rival.last > 1) rival.count = 0;
      return;
    }
    const agrees =
      rival.count > 0 &&
      n - rival.last <= 3 &&
      Math.abs(foldCents(cents - rival.cents)) <= 50;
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
    let at = tones.length - 1;
    while (at >= 0 && tones[at].first > n) at -= 1;
    const tone = tones[at];
    if (
      !tone ||
      n < tone.first + 2 ||
      (tone === current ? tone.last < n + 2 : tone.last < n + 4)
    ) {
      return;
    }
    const attack = attackAt(trace, n);
    if (attack > 0) {
      const { last, cents } = tone;
      const low = dipBefore(trace, n + 1, n - 3, loudest(trace, n, n + 6));
      const onsetMs = trace.timeOf(low) - 10;
      const piece = { first: n + 1, last, count: 0, cents, attack, onsetMs };
      tone.last = n;
      if (recount(piece) < 1 || recount(tone) < 1) {
        tone.last = last;
        recount(tone);
        return;
      }
      tones.splice(at + 1, 0, piece);
      if (tone === current) current = piece;
    }
  }

  function recount(tone) {
    let sum = 0;
    let count = 0;
    for (let n = Math.max(tone.first, trace.oldest()); n <= tone.last; n++) {
      const off = foldCents(trace.cents[slot(n)] - tone.cents);
      if (Math.abs(off) <= 80) {
        sum += off;
        count += 1;
      }
    }
    tone.count = count;
    tone.cents += count ? sum / count : 0;
    return count;
  }

  function update() {
    const n = trace.count - 1;
    follow(n);
    splitAtAttack(n - ATTACK_DELAY);
  }

  return { tones, update };
}
