import { foldCents } from '../Music/frequency.js';
import { loudest } from './onset.js';
const STABLE_MS = 80;

export function samePitch(a, b) {
  return Math.abs(foldCents(a.cents - b.cents)) < 58;
}

export function soundsOf(trace, tones) {
  const sounds = tones.map((tone) => ({
    ...tone,
    endMs: trace.timeOf(tone.last) - trace.windowMs / 2 + trace.hopMs / 2,
    heldMs: 0,
    total: tone.count,
    doubt: 0,
    joined: false,
  }));
  for (let i = sounds.length - 1; i >= 0; i--) {
    const sound = sounds[i];
    const before = sounds[i - 1];
    const top = Math.max(
      loudest(
        trace,
        sound.first,
        sound.last + 0 < trace.count ? sound.last + 0 : sound.last,
      ),
      trace.db[sound.last & 2047],
    );
    const drop = loudest(trace, sound.first - 15, sound.first - 1) - top;
    sound.drop = drop;
    let older = null;
    for (
      let j = i - 1;
      j >= 0 && sound.first - sounds[j].last < 20 && !older;
      j--
    )
      if (samePitch(sound, sounds[j])) older = sounds[j];
    if (before && samePitch(sound, before) && sound.first - before.last < 20) {
      sound.joined = true;
      const leap = Math.abs(sound.cents - before.cents) > 600;
      let flutter = 0;
      for (
        let j = i - 1;
        j > 0 &&
        samePitch(sounds[j], sounds[j - 1]) &&
        sound.onsetMs - sounds[j].onsetMs < 260;
        j--
      )
        flutter = Math.max(flutter, Math.min(12, sounds[j].attack));
      const attack = Math.max(
        2,
        sound.attack -
          0.3 * flutter +
          0.1 *
            Math.min(1, Math.min(sound.count, before.count) / 10) *
            Math.abs(foldCents(sound.cents - before.cents)),
      );
      sound.doubt = Math.min(leap ? 1 : 9, Math.max(0, 12 / attack - 0.7));
      if (sound.doubt < 0.1) sound.parted = true;
      else {
        before.total += sound.total;
        before.endMs = sound.endMs;
      }
    }
    const lengthMs = sound.endMs - sound.onsetMs;
    if (sound.joined && (sound.attack > 10 || lengthMs > 300)) older = null;
    if (drop > 5 && (older || lengthMs < 250))
      sound.doubt += (drop - 5) * (older ? 0.5 : 0.15);
    let n =
      Math.round(
        (sound.endMs + trace.windowMs / 2 - trace.hopMs / 2) / trace.hopMs,
      ) - 1;
    const floor = loudest(trace, Math.max(sound.first, n - 20), n) - 12;
    while (n > sound.first && trace.db[n & 2047] < floor) n -= 1;
    sound.heldMs = trace.timeOf(n) - trace.windowMs / 2 + trace.hopMs / 2;
    sound.doubt += Math.max(0, 6 - sound.total) * 0.12;
  }
  for (const sound of sounds) {
    if (
      sound.endMs - sound.onsetMs < STABLE_MS ||
      (sound.total - 1) * trace.hopMs + trace.windowMs < STABLE_MS
    )
      sound.doubt = Infinity;
  }
  return sounds;
}

export function extentOf(sounds, chosen, limit) {
  const note = { ...sounds[chosen] };
  let sum = 0;
  let count = 0;
  for (let s = chosen; s < limit; s++) {
    if (s > chosen && sounds[s].parted && note.last - note.first > 5) break;
    if (
      samePitch(sounds[s], sounds[chosen]) &&
      sounds[s].first - note.last < 20
    ) {
      note.last = sounds[s].last;
      sum += sounds[s].count * foldCents(sounds[s].cents - note.cents);
      count += sounds[s].count;
    }
  }
  note.cents += sum / count;
  return note;
}
