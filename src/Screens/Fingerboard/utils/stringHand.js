import { HANDS } from '../../../Model/Instruments/hands';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { placementsOf } from '../../../Model/Instruments/placements';
import { notesOfKey } from '../../../Model/Music/scales';

export function isInScale(midi, scale) {
  return !scale || notesOfKey({ ...scale, low: midi, high: midi }).length > 0;
}

/** The hands that share a hand's place on the neck, the closed one first. */
function shapesOf(instrument, { base, position }) {
  return HANDS[instrument].filter(
    (hand) => hand.base === base && hand.position === position,
  );
}

/**
 * The one hand that a string is shown with: of those in the position, the one
 * that holds most notes of the scale. Of equals, a closed hand is taken before
 * an extended one, and a lower before an upper.
 */
function handOnString(string, { instrument, position, scale }) {
  const open = INSTRUMENTS[instrument].strings[string];
  const worth = ({ reaches, extended }) =>
    reaches.filter(({ stop }) => isInScale(open + stop, scale)).length -
    (extended ? 0.5 : 0);
  return HANDS[instrument]
    .filter((hand) => hand.position === position)
    .reduce((best, hand) => (worth(hand) > worth(best) ? hand : best));
}

/** Whether a finger has left its place in the closed hand. */
export function isStretched(instrument, { hand, finger, stop, stretch }) {
  const [closed] = shapesOf(instrument, hand);
  const hasMoved = closed.reaches.some(
    (reach) => reach.finger === finger && reach.stop !== stop,
  );
  return Boolean(stretch || (hand.extended && hasMoved));
}

/**
 * The finger for a stopped note, so that all of a string's fingers belong to
 * one hand. With no scale, that hand's extensions are shown too.
 *
 * @param {string[]} spellings The note's names.
 * @param {object} [view.hand] The hand for all strings, while a melody sets it.
 * @returns {{finger: number, stretch: boolean} | undefined}
 */
export function fingerOnString(string, spellings, view) {
  const { instrument, scale } = view;
  const hand = view.hand ?? handOnString(string, view);
  const hands = scale || view.hand ? [hand] : shapesOf(instrument, hand);
  // G♯ and A♭ take different fingers on a violin: prefer the one without a stretch.
  const strain = ({ hand: own, respelled, stretch }) =>
    4 * (own !== hand) + 2 * Boolean(respelled) + Boolean(stretch);
  const [place] = spellings
    .flatMap((spelling) => placementsOf(instrument, spelling))
    .filter((each) => each.string === string && hands.includes(each.hand))
    .sort((a, b) => strain(a) - strain(b) || a.finger - b.finger);
  return (
    place && { finger: place.finger, stretch: isStretched(instrument, place) }
  );
}
