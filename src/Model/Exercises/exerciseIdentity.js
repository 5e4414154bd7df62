function materialOf({ type, params }) {
  const { key, mode } = params;
  if (type === 'scale') {
    const { startOctave, octaves, direction, position } = params;
    return [key + startOctave, mode, octaves, direction, position];
  }
  if (type !== 'random') {
    return [
      params.pieceId,
      params.partId,
      params.staff,
      params.barFrom,
      params.barTo,
      ...(Number.isInteger(params.voice) ? [params.voice] : []),
    ];
  }
  if (params.focus) {
    return ['drill', ...[...params.focus].sort((a, b) => a - b)];
  }
  const { low, high, count, level } = params;
  return [mode === 'chromatic' ? '' : key, mode, low, high, count, level];
}

/**
 * A text that is equal for "the same exercise": the same instrument, type,
 * material and pacing. Seed, metronome and speed (tempo and note value) don't
 * make a new one. Sessions are stored under it, so its form must not change.
 */
export function exerciseIdentity(exercise) {
  const { instrument, type, params } = exercise;
  return [instrument, type, params.pacing, ...materialOf(exercise)].join('|');
}
