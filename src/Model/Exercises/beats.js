// Tuplets don't add up exactly in floating point.
const ROUNDING = 1e-6;

/** The quarters in a whole bar of a metre. */
export function fullLength([count, unit]) {
  return (4 * count) / unit;
}

/** The beat of a metre in quarters: dotted in 6/8, 9/8, 12/8 and the like. */
export function beatLength([count, unit]) {
  const isCompound = count > 3 && count % 3 === 0;
  return ((isCompound ? 3 : 1) * 4) / unit;
}

/** A piece's bar may click faster or slower than its metre's beat. */
function clickOf(bar) {
  return bar.clickLength ?? beatLength(bar.time);
}

/**
 * How much of its metre has passed where a bar begins: nothing, unless it is a
 * pickup or the second half of a bar that a repeat sign splits.
 */
function elapsedBefore(bar, previous) {
  const missing = fullLength(bar.time) - bar.length;
  const isUpbeat = !previous || Math.abs(previous.length - missing) < ROUNDING;
  return isUpbeat && missing > ROUNDING ? missing : 0;
}

/** The quarters from the last beat before a score's first bar to that bar. */
export function offBeatStart(firstBar) {
  const beat = clickOf(firstBar);
  const elapsed = elapsedBefore(firstBar);
  const rest = elapsed - beat * Math.floor(elapsed / beat + ROUNDING);
  return rest > ROUNDING ? rest : 0;
}

/**
 * Every beat of the bars, as a conductor would give them.
 *
 * @param {object[]} bars
 * @param {(quarters: number) => number} msAt
 * @returns {{ms: number, beat: number, beatsInBar: number, durationMs: number}[]}
 */
export function beatsOf(bars, msAt) {
  const beats = [];
  let elapsed = 0;
  bars.forEach((bar, index) => {
    // A bar that ended on its barline leaves nothing for this one to finish.
    elapsed = elapsed > 0 ? 0 : elapsedBefore(bar, bars[index - 1]);
    const length = clickOf(bar);
    const beatsInBar = Math.round(fullLength(bar.time) / length);
    const end = elapsed + bar.length - ROUNDING;
    const first = Math.max(0, Math.ceil(elapsed / length - ROUNDING));
    for (let beat = first; beat * length < end; beat++) {
      const at = bar.start + Math.max(0, beat * length - elapsed);
      const ms = msAt(at);
      beats.push({
        ms,
        beat: beat % beatsInBar,
        beatsInBar,
        durationMs: msAt(at + length) - ms,
      });
    }
  });
  return beats;
}
