// Bundled ensembles name their parts in English: "Violin II", "Cello".
const BUNDLED_NAME = /^(Violin|Viola|Cello)\b/;

function partName(piece, { partId, name }, t) {
  if (piece.source === 'bundled') {
    return name.replace(BUNDLED_NAME, (kind) =>
      t(`common.instruments.${kind.toLowerCase()}`),
    );
  }
  const number = 1 + piece.parts.findIndex((part) => part.partId === partId);
  const namesakes = piece.parts.filter((part) => part.name === name);
  if (!name) {
    return t('pieces.partNumber', { number });
  }
  return namesakes.length > 1
    ? `${name} ${1 + namesakes.findIndex((part) => part.partId === partId)}`
    : name;
}

/** What to call one of the `lines` on offer, so that no two are called alike. */
export function lineLabel(piece, line, lines, t) {
  const part = partName(piece, line, t);
  const ofPart = lines.filter(({ partId }) => partId === line.partId);
  const ofStaff = ofPart.filter(({ staff }) => staff === line.staff);
  const staff =
    ofStaff.length < ofPart.length
      ? t('pieces.staffOfPart', { part, staff: line.staff })
      : part;
  if (line.voice !== null) {
    const voice = 1 + ofStaff.indexOf(line);
    return t('pieces.voiceOfStaff', { staff, voice });
  }
  return ofStaff.length > 1 ? t('pieces.allVoicesOfStaff', { staff }) : staff;
}
