import { engraveBar } from '../engrave.js';
import { HAND_SIGN_HEIGHT } from '../heights.js';
import { layoutScore } from '../layoutScore.js';

/** What is wrong with a score's engraving: bad numbers, clipping, collisions. */
export function engravingFaults(score) {
  const layout = layoutScore(score);
  return layout.bars.flatMap((bar, index) => {
    const { frame, notes, handSigns, width } = engraveBar(layout, index);
    const faults = [];
    const check = (isFine, fault) =>
      isFine || faults.push(`${fault} in bar ${index + 1}`);
    for (const ink of [frame, ...notes.map((note) => note.ink)]) {
      check(!/NaN|Infinity|undefined/.test(ink.fill + ink.stroke), 'bad path');
      check(ink.top >= layout.top, 'clipped at the top');
      check(ink.bottom <= layout.bottom, 'clipped at the bottom');
      check(ink.left >= 0 && ink.right <= width, 'clipped at the side');
    }
    const nextNote = bar.width + layout.bars[index + 1]?.symbols[0].x;
    handSigns.forEach(({ y, right }, i) => {
      check(y - HAND_SIGN_HEIGHT >= layout.top, 'clipped sign');
      check(
        right <= (handSigns[i + 1]?.x ?? (nextNote || width)),
        'crowded sign',
      );
    });
    notes.forEach(({ ink }, i) => {
      // Ties and muted beams are meant to reach the next note.
      const { heads, isBeamed, isMuted } = bar.symbols[i];
      const reaches =
        heads.some(({ tiedTo }) => tiedTo) || (isBeamed && isMuted);
      check(
        reaches || ink.right <= (notes[i + 1]?.ink.left ?? bar.width),
        'collision',
      );
    });
    return faults;
  });
}
