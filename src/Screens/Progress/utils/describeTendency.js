/** "About 11 cents flat", for a note of `weakestNotes` or `tendencyMap`. */
export function describeTendency({ tendency, cents }, t, format) {
  return t(`progress.tendency.${tendency}`, {
    cents: format.number(Math.abs(cents)),
  });
}
