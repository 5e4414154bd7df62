import { INSTRUMENTS } from '../Instruments/instruments.js';
import { midiToHz } from '../Music/frequency.js';
import { createBand, levelOf } from './createBand.js';
import { createDetector } from './createDetector.js';
import { createLevelMeter, isAudible } from './createLevelMeter.js';
import { WINDOW } from './createPeriodFinder.js';

const HOP_MS = 20;
// The rate is as high as lets the window hold two periods of the lowest note.
// The gentle high-pass favours harmonics over rumble and the body's thump.
const BANDS = {
  violin: { bandRate: 14700, highPassHz: 600 },
  viola: { bandRate: 11025, highPassHz: 500 },
  cello: { bandRate: 7350, highPassHz: 200 },
  doubleBass: { bandRate: 4900, highPassHz: 100 },
  guitar: { bandRate: 6300, highPassHz: 400 },
};
// Semitones of room for a slack string or a wrong note, at any reference pitch.
const BEYOND_RANGE = 4;
const STANDARD_HZ = 440;
// Short enough to see into a bow change.
const DIP_MS = 12;

/**
 * @typedef {object} Frame
 * @property {number} atMs The stream time of the window's end.
 * @property {number} centreMs That of its centre.
 * @property {?number} hz Null when there is no pitch.
 * @property {number} clarity From 0 to 1.
 * @property {'silent'|'quiet'|'ok'|'loud'} level
 * @property {number} db The window's level in dBFS, in the instrument's band.
 * @property {number} rms The same as a share of full scale.
 * @property {number} dipDb The lowest brief level in this hop.
 * @property {number} muffledDipDb The same, below a click's frequencies.
 */

/**
 * Cuts a stream of 16-bit samples into frames, about 20 ms apart.
 *
 * @param {object} options `onFrame` gets one reused Frame.
 */
export function createFrameSource({ sampleRate, instrument, onFrame }) {
  const { low, high, fretted } = INSTRUMENTS[instrument];
  const band = createBand({
    ...BANDS[instrument],
    sampleRate,
    hopMs: HOP_MS,
    onHop,
  });
  const detect = createDetector(band, {
    lowHz: midiToHz(low - BEYOND_RANGE, STANDARD_HZ),
    highHz: midiToHz(high + BEYOND_RANGE, STANDARD_HZ),
    isPlucked: fretted,
  });
  const meter = createLevelMeter(BANDS[instrument].highPassHz);
  const windowMs = (1000 * WINDOW) / band.rate;
  const frame = {};
  let dipLength = Math.round((DIP_MS * band.rate) / 1000);

  function dipOf(energy) {
    return Math.min(
      levelOf(energy, band.end, dipLength),
      levelOf(energy, band.end - (band.hop >> 1), dipLength),
    );
  }

  function onHop() {
    frame.atMs = band.atMs;
    frame.centreMs = band.atMs - windowMs / 2;
    frame.db = levelOf(band.energy, band.end, WINDOW);
    frame.rms = 10 ** (frame.db / 20);
    frame.hz = null;
    frame.clarity = 0;
    if (isAudible(frame.db)) {
      detect(frame);
    }
    meter(frame, band.clipped);
    if (frame.hz !== null) {
      // Only whole periods of a steady note have a steady level.
      const periods = Math.ceil((DIP_MS * frame.hz) / 1000);
      dipLength = Math.round((periods * band.rate) / frame.hz);
    }
    frame.dipDb = dipOf(band.energy);
    frame.muffledDipDb = dipOf(band.muffledEnergy);
    onFrame(frame);
  }

  return { push: band.push, windowMs, hopMs: (1000 * band.hop) / band.rate };
}
