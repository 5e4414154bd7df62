const GROUPS = ['imported', 'solo', 'etude', 'ensemble'];

// Letters that Unicode doesn't take apart into a base and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };

function searchable(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøłđ]/g, (letter) => PLAIN_LETTERS[letter]);
}

function groupOf(piece) {
  return piece.source === 'imported' ? 'imported' : piece.kind;
}

// Imports keep their order, which is newest first.
function easiestFirst(a, b) {
  return a.source === 'imported' ? 0 : a.difficulty - b.difficulty;
}

/**
 * The library's entries that match, in the groups that have any.
 * @param {string} filter.search Each word must be in the title, composer,
 *   opus or group, whatever its case and accents.
 * @param {(group: string) => string} [filter.groupName] Its heading on screen.
 * @param {?string} filter.instrument Null for all.
 * @returns {{group: string, pieces: object[]}[]}
 */
export function findPieces(
  entries,
  { search, instrument, ensembleOnly, groupName = () => '' },
) {
  const words = searchable(search).split(/\s+/);
  const found = entries.filter((piece) => {
    const group = groupOf(piece);
    const text = searchable(
      [piece.title, piece.composer, piece.opus, group, groupName(group)].join(
        ' ',
      ),
    );
    return (
      (!instrument || piece.instrumentKinds.includes(instrument)) &&
      (!ensembleOnly || piece.isEnsemble) &&
      words.every((word) => text.includes(word))
    );
  });
  return GROUPS.map((group) => ({
    group,
    pieces: found
      .filter((piece) => groupOf(piece) === group)
      .sort(easiestFirst),
  })).filter(({ pieces }) => pieces.length > 0);
}
