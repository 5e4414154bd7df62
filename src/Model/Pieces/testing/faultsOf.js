const SPELLING = /^[A-G](#{0,2}|b{0,2})-?\d+$/;

function isNear(a, b) {
  return Math.abs(a - b) < 1e-6;
}

function barFaults({ number, start, length, fifths, events }) {
  let end = start;
  const isFilled = events.every((event) => {
    const follows = isNear(event.start, end) && event.duration >= 0;
    end += event.duration;
    return follows;
  });
  const pitches = events.flatMap((event) => event.pitches);
  return [
    !(isFilled && isNear(end, start + length)) && 'is not filled exactly',
    !(Math.abs(fifths) <= 7) && 'has no key signature',
    !pitches.every((pitch) => SPELLING.test(pitch)) && 'is misspelt',
  ]
    .filter(Boolean)
    .map((fault) => `bar ${number} ${fault}`);
}

/** What the staff or a session could trip over in a plan; [] if nothing. */
export function faultsOf({ score, notes, accompaniment, durationMs }) {
  const isTimed = [...notes, ...accompaniment].every(
    (sound) => sound.onsetMs >= 0 && sound.durationMs > 0,
  );
  return [
    ...score.bars.flatMap(barFaults),
    ...(isTimed && Number.isFinite(durationMs) ? [] : ['a time is missing']),
  ];
}
