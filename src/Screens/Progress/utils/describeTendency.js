/** "16 cents flat" or "late in 8 of 10 tries", for a note of `weakestNotes`. */
export function describeWeakness({ weakness, tries }, t, format) {
  const { kind, count = null, cents = 0 } = weakness;
  return t(`progress.tendency.${kind}`, {
    cents: format.number(Math.abs(cents)),
    some: format.number(count),
    tries: format.number(tries),
  });
}

/** The same for a place of `tendencyMap`, which may also be centred or unsure. */
export function describeTendency(spot, t, format) {
  const { tendency, cents } = spot;
  return tendency === 'weak'
    ? describeWeakness(spot, t, format)
    : t(`progress.tendency.${tendency}`, {
        cents: format.number(Math.abs(cents)),
      });
}
