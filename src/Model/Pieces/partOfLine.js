/**
 * What tells one of the `lines` on offer from the others, as data for
 * `partName`. Null if the piece has nothing else to play.
 *
 * @returns {?{name: string, isBundled: boolean, number: ?number, staff: ?number,
 *   voice: ?(number|'all')}} `number` counts parts of the same name, or all
 *   parts if it has none. What is not needed is null.
 */
export function partOfLine(piece, line, lines) {
  if (piece.parts.length === 1 && lines.length === 1) {
    return null;
  }
  const { name, partId } = line;
  const among = piece.parts.filter((part) => !name || part.name === name);
  const ofPart = lines.filter((other) => other.partId === partId);
  const ofStaff = ofPart.filter(({ staff }) => staff === line.staff);
  const voice = line.voice === null ? 'all' : 1 + ofStaff.indexOf(line);
  return {
    name,
    isBundled: piece.source === 'bundled',
    number:
      !name || among.length > 1
        ? 1 + among.findIndex((part) => part.partId === partId)
        : null,
    staff: ofStaff.length < ofPart.length ? line.staff : null,
    voice: line.voice !== null || ofStaff.length > 1 ? voice : null,
  };
}
