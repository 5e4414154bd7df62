import { adviceFor, isPraise, praiseFor } from '../Advice/adviceFor.js';
import { wasPlayedThrough } from './grades.js';

/**
 * What the card after a run says, or null. So as not to nag, advice that the
 * card before gave too `wasJustTold`, and is not told a third time. A lean
 * that costs no note is told once a day, and then gives way to praise.
 *
 * @param {object[]} earlier The runs before it, newest first.
 * @param {(advice: object) => string} headlineOf Tells the same advice.
 */
export function adviceToTell(result, earlier, headlineOf) {
  const advice = adviceFor(result, earlier);
  // No playing mends a string that is out of tune.
  if (isPraise(advice) || advice.kind === 'tuning') {
    return advice;
  }
  const cards = earlier.filter(wasPlayedThrough);
  const [last, beforeLast] = cards;
  const wasTold = (run) =>
    run?.day === result.day &&
    headlineOf(adviceFor(run, earlier.slice(earlier.indexOf(run) + 1))) ===
      headlineOf(advice);
  const praise = advice.isFault && praiseFor(result);
  if (praise && cards.some(wasTold)) {
    return praise;
  }
  if (!wasTold(last)) {
    return advice;
  }
  return wasTold(beforeLast) ? null : { ...advice, wasJustTold: true };
}
