import { accompanimentPartials } from './accompaniment.js';
import { sessionClick } from './click.js';
import { clickWav } from './clickWav.js';
import { countInFor, SAME_MS } from './countIn.js';
import { droneSound, droneWav } from './drone.js';
import { partialsWav, SAMPLE_RATE } from './partialsWav.js';

// Speakers that wake from standby swallow the start of a sound.
const LEAD_MS = 200;

// The player's position must keep running until the last note is judged.
const TAIL_MS = 1500;

const ACCENT = sessionClick(0, true);
const BEAT = sessionClick(0, false);

/** Whether the app plays anything all through a session of this plan. */
export function hasBacking(plan) {
  return plan.pacing === 'timed' || Boolean(plan.drone);
}

/**
 * All that the app plays during a session, as one sound: the count-in, the
 * metronome if it is on, and the drone or accompaniment. For a plan that waits
 * there is only the `wav` of its drone, to be looped.
 *
 * @param {Plan} plan
 * @param {object} options
 * @param {number} [options.fromMs] Where the playing starts or resumes.
 * @param {number} [options.loopMs] The length of a waiting plan's drone.
 * @returns {object} `wav` and its `durationMs`; then, in plan time, `fromMs`,
 *   `startMs` (the sound's first sample), `countIn` (beats, each with its own
 *   `click`), `clicksMs` (every click) and the accompaniment's `partials`.
 */
export function backingFor(plan, { fromMs = 0, referenceHz, loopMs }) {
  if (plan.pacing === 'waiting') {
    return { wav: droneWav(plan.drone, referenceHz, loopMs) };
  }
  const countIn = countInFor(plan, fromMs).map((beat, i) => ({
    ...beat,
    click: sessionClick(i + 1, beat.beat === 0),
  }));
  const metronome = (plan.metronome ? plan.beats : [])
    .filter(({ ms }) => ms >= fromMs - SAME_MS)
    .map(({ ms, beat }) => ({ ms, click: beat === 0 ? ACCENT : BEAT }));
  const clicks = [...countIn, ...metronome];
  const partials = accompanimentPartials(plan, { fromMs, referenceHz });
  const startMs = countIn[0].ms - LEAD_MS;
  const durationMs = plan.durationMs + TAIL_MS - startMs;
  const drone = plan.drone ? droneSound(plan.drone, referenceHz).partials : [];
  const sounding = [
    ...drone.map((each) => ({ ...each, onsetMs: startMs, durationMs })),
    ...partials,
  ];

  const wav =
    sounding.length === 0
      ? clickWav({
          sampleRate: SAMPLE_RATE,
          startMs,
          durationMs,
          listClicks: () => clicks,
        })
      : partialsWav({ startMs, durationMs, partials: sounding, clicks });

  const clicksMs = clicks.map(({ ms }) => ms);
  return { wav, durationMs, fromMs, startMs, countIn, clicksMs, partials };
}
