import { INSTRUMENTS } from '../Instruments/instruments.js';
import { midiToHz } from '../Music/frequency.js';
import { brightLevelOf, createBand, levelOf } from './createBand.js';
import { createDetector } from './createDetector.js';
import { createLevelMeter } from './createLevelMeter.js';
import { WINDOW } from './createPeriodFinder.js';
import { createRoomWatch } from './createRoomWatch.js';
import { createSoundFinder } from './createSoundFinder.js';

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
// No pitch is looked for below this level, in dBFS.
const AUDIBLE_DB = -70;

/**
 * @typedef {object} Frame
 * @property {number} atMs The stream time of the window's end.
 * @property {number} centreMs That of its centre.
 * @property {?number} hz Null when there is no pitch.
 * @property {number} clarity From 0 to 1.
 * @property {number} dueShare How much of an unclear sound is the due note.
 * @property {'silent'|'quiet'|'ok'|'loud'} level
 * @property {number} db The window's level in dBFS, in the instrument's band.
 * @property {number} rms The same as a share of full scale.
 * @property {boolean} isClicked Whether a click disturbs it.
 * @property {number} fullDb A note's level without the band's high-pass.
 * @property {number} blur The share of the sound that is noise.
 * @property {boolean} isFork Whether it is a wanted tuning A.
 * @property {boolean} isMains Whether it has the pitch of mains hum.
 * @property {boolean} isWhine Whether it is that, thin or very faint, and never
 *   changes timbre.
 * @property {boolean} isStringLike Whether its harmonics speak for the player.
 * @property {boolean} isModest Whether it is neither loud nor free of noise.
 * @property {boolean} isNearRoom Whether it stands little above the room's noise.
 * @property {boolean} isFaint Whether it is soft enough for an appliance anywhere.
 * @property {number} flatFrames For how many frames the level has not moved.
 * @property {?object} sound The Sound that the pitch belongs to.
 * @property {?object} voiceCues What that sound's odds were weighed from.
 * @property {number} dipDb The lowest brief level in this hop.
 * @property {number} muffledDipDb The same, below a click's frequencies.
 * @property {number} brightDb The level of the upper harmonics, over about a hop.
 */

/**
 * Cuts a stream of 16-bit samples into frames, about 20 ms apart.
 *
 * @param {object} options `onFrame` gets one reused Frame. Before that, `screen`
 *   may take away a pitch that it knows to be the app's own, and returns whether
 *   a click disturbs the frame. `dueHz` gives the note to be played now, or NaN.
 *   With `hearsFork`, a tuning A is never taken for an appliance. With
 *   `opensEarly`, nobody plays yet as the microphone opens.
 */
export function createFrameSource(options) {
  const { sampleRate, instrument, screen, dueHz, onFrame } = options;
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
  const watchRoom = createRoomWatch(
    band,
    BANDS[instrument].highPassHz,
    options,
  );
  const findSound = createSoundFinder();
  const meter = createLevelMeter();
  const windowMs = (1000 * WINDOW) / band.rate;
  const frame = { sound: null };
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
    const dips = Math.max(1, Math.round(band.hop / dipLength));
    frame.brightDb = brightLevelOf(band, dips * dipLength);
    frame.hz = null;
    frame.clarity = 0;
    frame.dueShare = 0;
    if (frame.db > AUDIBLE_DB) {
      detect(frame, dueHz?.());
    }
    frame.isClicked = screen?.(frame) ?? false;
    watchRoom(frame, frame.sound);
    if (frame.hz !== null) {
      // Only whole periods of a steady note have a steady level.
      const periods = Math.ceil((DIP_MS * frame.hz) / 1000);
      dipLength = Math.round((periods * band.rate) / frame.hz);
    }
    frame.dipDb = dipOf(band.energy);
    frame.muffledDipDb = dipOf(band.muffledEnergy);
    findSound(frame);
    meter(frame, band.clipped);
    onFrame(frame);
  }

  return { push: band.push, windowMs, hopMs: (1000 * band.hop) / band.rate };
}
