import { meanBy, medianOf } from '../numbers.js';
import { focusOn } from './focusOn.js';
import { hasPitch } from './triesOf.js';

// Every note takes a moment to settle. In recordings of conservatory players
// one in five does so by 20 cents, and one in eight by this much.
const MIN_CENTS = 30;
const BEYOND_VIBRATO_CENTS = 10;
const FEWEST_NOTES = 3;
const SHARE = 0.5;
const FEWEST_POINTS = 4;

function settledPart({ note: { contour } }) {
  return contour.slice(Math.floor(contour.length / 2));
}

/** How far from its own later course a note began; 0 within its vibrato. */
function slideOf(one) {
  const settled = settledPart(one);
  const [start] = one.note.contour;
  const slide = start - medianOf(settled);
  const isOutside = settled.every(
    (cents) => Math.sign(slide) * (start - cents) >= BEYOND_VIBRATO_CENTS,
  );
  return isOutside && Math.abs(slide) >= MIN_CENTS ? slide : 0;
}

/** Most fingered notes begin off pitch and slide into place. */
export function slideAdvice(run) {
  const stopped = run.tries.filter(
    (one) =>
      hasPitch(one) && !one.isOpen && one.note.contour?.length >= FEWEST_POINTS,
  );
  const slid = stopped.filter((one) => slideOf(one) !== 0);
  if (slid.length < Math.max(FEWEST_NOTES, SHARE * stopped.length)) {
    return null;
  }
  return {
    kind: 'slide',
    count: slid.length,
    cents: meanBy(slid, (one) => Math.abs(slideOf(one))),
    settledCents: meanBy(slid, (one) => medianOf(settledPart(one))),
    ...focusOn(slid, run),
  };
}
