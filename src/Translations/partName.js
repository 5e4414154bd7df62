// Bundled ensembles name their parts in English: "Violin II", "Cello".
const BUNDLED_NAME = /^(Violin|Viola|Cello)\b/;

function nameOf({ name, isBundled, number }, t) {
  if (isBundled) {
    return name.replace(BUNDLED_NAME, (kind) =>
      t(`common.instruments.${kind.toLowerCase()}`),
    );
  }
  if (!name) {
    return t('pieces.partNumber', { number });
  }
  return number ? `${name} ${number}` : name;
}

/** "Violin II", "Piano, staff 2, voice 1", from what `partOfLine` gives. */
export function partName(part, t) {
  const name = nameOf(part, t);
  const staff =
    part.staff === null
      ? name
      : t('pieces.staffOfPart', { part: name, staff: part.staff });
  if (part.voice === null) {
    return staff;
  }
  return part.voice === 'all'
    ? t('pieces.allVoicesOfStaff', { staff })
    : t('pieces.voiceOfStaff', { staff, voice: part.voice });
}
