import { CLICK_MS, renderClick } from './click.js';
import { encodeSamples, samplesIn, wavOf } from './wav.js';

/**
 * A sinusoid that fades in and out within its own duration.
 *
 * @typedef {{hz, gain, onsetMs, durationMs, phase?}} Partial
 */

/** Just enough for the click's band and every note, and so quick to render. */
export const SAMPLE_RATE = 12000;

const BLOCK_MS = 400;
const ATTACK_MS = 25;
const RELEASE_MS = 40;

const sampleAt = (ms) => Math.round((ms * SAMPLE_RATE) / 1000);

/** Adds a partial whose gain moves evenly between two samples. */
function addRamp(block, blockStart, partial, [from, fromGain], [to, toGain]) {
  const first = Math.max(from, blockStart);
  const end = Math.min(to, blockStart + block.length) - blockStart;
  const step = (2 * Math.PI * partial.hz) / SAMPLE_RATE;
  const angle = step * first + (partial.phase ?? 0);
  const slope = (toGain - fromGain) / (to - from);
  // A two-term recurrence, since a call to Math.sin is slow on Hermes.
  const twiceCos = 2 * Math.cos(step);
  let before = Math.sin(angle - step);
  let value = Math.sin(angle);
  let gain = fromGain + slope * (first - from);
  for (let i = first - blockStart; i < end; i++) {
    block[i] += gain * value;
    const next = twiceCos * value - before;
    before = value;
    value = next;
    gain += slope;
  }
}

/** Adds what falls inside `block`, which begins at sample `blockStart`. */
function addPartial(block, blockStart, partial) {
  const { onsetMs, durationMs, gain } = partial;
  const endMs = onsetMs + durationMs;
  const corners = [
    [sampleAt(onsetMs), 0],
    [sampleAt(onsetMs + Math.min(ATTACK_MS, durationMs / 2)), gain],
    [sampleAt(endMs - Math.min(RELEASE_MS, durationMs / 2)), gain],
    [sampleAt(endMs), 0],
  ];
  for (let i = 1; i < corners.length; i++) {
    addRamp(block, blockStart, partial, corners[i - 1], corners[i]);
  }
}

function addSamples(block, offset, samples) {
  const end = Math.min(samples.length, block.length - offset);
  for (let i = Math.max(0, -offset); i < end; i++) {
    block[offset + i] += samples[i];
  }
}

/**
 * Mixes partials and clicks, a block at a time.
 *
 * @param {object} track
 * @param {number} [track.startMs] The time of the first sample.
 * @param {Partial[]} track.partials In order of onset.
 * @param {{ms: number, click: Click}[]} [track.clicks]
 * @returns {Wav}
 */
export function partialsWav({
  startMs = 0,
  durationMs,
  partials,
  clicks = [],
}) {
  const length = samplesIn(durationMs, SAMPLE_RATE);
  const blockLength = samplesIn(BLOCK_MS, SAMPLE_RATE);

  function* encodeParts() {
    const rendered = new Map();
    let sounding = [];
    let next = 0;
    for (let done = 0; done < length; done += blockLength) {
      const block = new Float32Array(Math.min(blockLength, length - done));
      const start = sampleAt(startMs) + done;
      const fromMs = (1000 * start) / SAMPLE_RATE;
      const endMs = fromMs + BLOCK_MS;
      sounding = sounding.filter((p) => p.onsetMs + p.durationMs > fromMs);
      while (next < partials.length && partials[next].onsetMs < endMs) {
        sounding.push(partials[next++]);
      }
      sounding.forEach((partial) => addPartial(block, start, partial));
      for (const { ms, click } of clicks) {
        if (ms < endMs && ms + CLICK_MS > fromMs) {
          if (!rendered.has(click)) {
            rendered.set(click, renderClick(click, SAMPLE_RATE));
          }
          addSamples(block, sampleAt(ms) - start, rendered.get(click));
        }
      }
      yield encodeSamples(block);
    }
  }

  return wavOf(SAMPLE_RATE, length, encodeParts);
}
