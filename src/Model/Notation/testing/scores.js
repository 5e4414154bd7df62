function fraction(text) {
  const [over, under = 1] = text.split('/');
  return over / under;
}

/**
 * A score from shorthand, a string a bar: `'3/4 k-2 Bb3:1~ Bb3+D4:1 r:1'`.
 * A word sets the metre, the key in fifths, or is `pitches:quarters`, with `r`
 * for a rest, `+` in a chord, 0 quarters for a grace note, `~` for a tie, and
 * `:finger` after it. Single notes are numbered as scored.
 */
export function scoreOf(
  lines,
  { instrument = 'violin', level = 'advanced' } = {},
) {
  let time = [4, 4];
  let fifths = 0;
  let at = 0;
  let noteIndex = -1;
  let isHeld = false;
  const bars = lines.map((line, index) => {
    const start = at;
    const events = [];
    for (const word of line.split(' ')) {
      const [names, length, finger] = word.replace('~', '').split(':');
      if (word[0] === 'k') {
        fifths = Number(word.slice(1));
      } else if (length === undefined) {
        time = word.split('/').map(Number);
      } else {
        const pitches = names === 'r' ? [] : names.split('+');
        const duration = fraction(length);
        const isScored = pitches.length === 1 && duration > 0;
        noteIndex += isScored && !isHeld ? 1 : 0;
        isHeld = word.includes('~');
        events.push({
          start: at,
          duration,
          pitches,
          ...(isScored && { noteIndex }),
          ...(isHeld && { tie: true }),
          ...(duration === 0 && { grace: true }),
          ...(finger && { finger: Number(finger) }),
        });
        at += duration;
      }
    }
    return {
      number: index + 1,
      start,
      length: at - start,
      time,
      fifths,
      events,
    };
  });
  return { instrument, level, tempos: [{ at: 0, bpm: 60 }], bars };
}
