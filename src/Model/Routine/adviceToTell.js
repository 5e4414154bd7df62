import { adviceFor, isPraise } from '../Advice/adviceFor.js';
import { wasPlayedThrough } from './grades.js';

/**
 * What the card after a run says, or null. So as not to nag, advice that the
 * card before gave too `wasJustTold`, and is not told a third time.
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
  const [last, beforeLast] = earlier.filter(wasPlayedThrough);
  const wasTold = (run) =>
    run?.day === result.day &&
    headlineOf(adviceFor(run, earlier.slice(earlier.indexOf(run) + 1))) ===
      headlineOf(advice);
  if (!wasTold(last)) {
    return advice;
  }
  return wasTold(beforeLast) ? null : { ...advice, wasJustTold: true };
}
