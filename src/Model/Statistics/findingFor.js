import { digestOf } from './digestOf.js';
import { pitchFinding } from './pitchFinding.js';
import { timingFinding } from './timingFinding.js';
import { tuningFinding } from './tuningFinding.js';

/**
 * The one thing to tell the player after a session, or null if nothing stands
 * out from chance. Tuning comes first, since it spoils everything else.
 *
 * @param result a session with its notes
 * @param earlier digests of recent sessions, oldest first, each with its `day`
 */
export function findingFor({ day, notes }, earlier) {
  const now = { day, ...digestOf(notes) };
  return (
    tuningFinding(now, earlier) ??
    pitchFinding(now, earlier) ??
    timingFinding(now, earlier)
  );
}
