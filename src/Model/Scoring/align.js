// Pairs written notes with what was played, in order, for the highest gain.
import { gainOf, MAX_LAG_MS, wrongness } from './gain.js';

const { max } = Math;

// Later notes count less: their own sound may be still to come.
const LATER_SHARE = 0.85;

function alignAt(targets, candidates, lagMs) {
  // best[t][c] is the most that targets from t and candidates from c can gain.
  const best = [...targets, null].map(
    () => new Float64Array(candidates.length + 1),
  );
  for (let t = targets.length - 1; t >= 0; t--) {
    for (let c = candidates.length - 1; c >= 0; c--) {
      const share = t === 0 ? 1 : LATER_SHARE;
      const gain = share * gainOf(targets[t], candidates[c], lagMs);
      best[t][c] = max(
        gain + best[t + 1][c + 1],
        best[t + 1][c],
        best[t][c + 1],
      );
    }
  }
  let c = 0;
  const pairs = targets.map((_, t) => {
    if (best[t][c] === best[t + 1][c]) {
      return -1;
    }
    while (best[t][c] === best[t][c + 1]) {
      c += 1;
    }
    return c++;
  });
  return { pairs, lagMs, gain: best[0][0] };
}

/**
 * @param {object[]} targets The next written notes, in stream time. The first
 *   may have `owed`: the note before it, if that has not been heard.
 * @param {number} lagMs How far behind the player has been.
 * @param {number} lagCost What it costs to assume another lag. On short notes,
 *   falling behind would otherwise read as a run of wrong notes.
 * @returns {{pairs: number[], lagMs: number}} For each target its candidate's
 *   position, or -1; and the lag that was assumed.
 */
export function align(targets, candidates, lagMs, lagCost) {
  const usual = alignAt(targets, candidates, lagMs);
  const [target] = targets;
  const behind = candidates.find(
    (candidate) =>
      candidate.onsetMs > target.onsetMs + lagMs &&
      candidate.onsetMs < target.onsetMs + MAX_LAG_MS &&
      wrongness(target, candidate) < 1,
  );
  const chosen = candidates[usual.pairs[0]];
  if (!behind || (chosen && wrongness(target, chosen) < 1)) {
    return usual;
  }
  const lagging = alignAt(targets, candidates, behind.onsetMs - target.onsetMs);
  return lagging.gain - lagCost > usual.gain ? lagging : usual;
}
