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
    total: tone.count,
    doubt: 0,
    joined: false,
  }));
  for (let i = sounds.length - 1; i >= 0; i--) {
    const sound = sounds[i];
    const before = sounds[i - 1];
    const top = loudest(trace, sound.first, sound.last);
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
      sound.doubt = leap ? 0.6 : Math.max(0.2, 2.6 - 0.3 * sound.attack);
      before.total += sound.total;
      before.endMs = sound.endMs;
    }
    const lengthMs = sound.endMs - sound.onsetMs;
    if (drop > 5 && (older || lengthMs < 250))
      sound.doubt += (drop - 5) * (older ? 0.5 : 0.15);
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
