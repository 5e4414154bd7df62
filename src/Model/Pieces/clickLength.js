import { beatLength, fullLength } from '../Exercises/beats.js';
import { LIMITS } from '../Settings/limits.js';

// The slowest mark on a metronome. Nobody can follow clicks further apart.
const SLOWEST_CLICK_BPM = 40;

/**
 * The quarters from one click to the next: the metre's beat, divided while it
 * is too slow to follow, and grouped while it is too fast.
 * @param {number} bpm In quarters a minute.
 */
export function clickLength(time, bpm) {
  const unit = 4 / time[1];
  const bar = fullLength(time);
  let length = beatLength(time);
  while (bpm / length < SLOWEST_CLICK_BPM) {
    length = length > unit ? unit : length / 2;
  }
  while (bpm / length > LIMITS.bpm.max && length < bar) {
    const count = Math.round(bar / length);
    length *= [2, 3].find((group) => count % group === 0) ?? count;
  }
  return length;
}

/** Gives each bar its `clickLength`, by the tempo at its start. */
export function withClicks(bars, tempos) {
  let index = 0;
  return bars.map((bar) => {
    while (tempos[index + 1]?.at <= bar.start) {
      index += 1;
    }
    return { ...bar, clickLength: clickLength(bar.time, tempos[index].bpm) };
  });
}
