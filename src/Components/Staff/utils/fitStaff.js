// Lengths are in notation units, where staff lines are 10 apart; `size` is in
// points, and a `scale` in points a unit.
import { openingSign } from '../../../Model/Notation/signs';
import { NOTES_AHEAD, widestSteps } from '../../../Model/Notation/spaceLine';
import { HEAD_WIDTH } from '../../../Model/Notation/units';
import { clamp } from '../../../Model/numbers';

export const OPENING_MARGIN = 5;
// The row of verdict marks under the music.
export const MARK_LANE = 22;

const PREVIEW_SCALE = { min: 0.72, max: 1.2 };

// The minimum is a little smaller than a printed part; on a phone the maximum
// is twice its size.
const SESSION_SCALE = { min: 0.95, max: 2.2 };
// The few exercises with too many signs to show enough notes may go down to this.
const CROWDED_SCALE = 0.82;
// A piece's long notes and rests must not make the staff too small to read.
const MAX_NEEDED = { behind: 64, ahead: 240 };
// A wide view looks further back; one crowded by a key signature, less far.
const BEHIND_SHARE = 0.38;
const BEHIND = { min: 16, max: 130 };
// Quick music is drawn smaller, to show this much of it at once.
const VIEW_MS = 3500;
const PADDING_POINTS = 4;

function openingWidth(bars) {
  const keys = new Set(bars.map(({ fifths }) => fifths));
  const widths = [...keys].map(
    (fifths) => openingSign({ clef: 'treble', fifths }).width,
  );
  return Math.max(...widths) + 2 * OPENING_MARGIN;
}

/** Sizes a preview to show all of a short score, and never to clip a note. */
export function fitPreview({ bars, width, top, bottom }, size) {
  const opening = openingWidth(bars);
  const scale = Math.min(
    clamp(
      (size.width - PADDING_POINTS) / (opening + width),
      PREVIEW_SCALE.min,
      PREVIEW_SCALE.max,
    ),
    size.height / (bottom - top),
  );
  return { band: { top, bottom, scale }, opening };
}

/**
 * Sizes a scrolling staff as large as still leaves room to read ahead.
 *
 * @returns {{band, opening, behind, ahead}} The widths of the pinned clef and
 *   key, and of the music on each side of the play line.
 */
export function fitScrolling(layout, { noteXs }, plan, size) {
  const { score, pacing, durationMs } = plan;
  const { top } = layout;
  const bottom = layout.bottom + MARK_LANE;
  const opening = openingWidth(layout.bars);
  const speed = pacing === 'timed' ? layout.width / durationMs : 0;
  const roomFor = (steps) => widestSteps(noteXs, steps) + HEAD_WIDTH / 2;
  // A note stays in view until the next one is due.
  const oneBehind = Math.min(MAX_NEEDED.behind, roomFor(1));
  const mostAhead = score.isExercise ? Infinity : MAX_NEEDED.ahead;
  const needed = oneBehind + Math.min(mostAhead, roomFor(NOTES_AHEAD));
  const wanted = opening + Math.max(needed, speed * VIEW_MS);
  const crowded = size.width / (opening + BEHIND.min + roomFor(NOTES_AHEAD));
  const least = score.isExercise
    ? clamp(crowded, CROWDED_SCALE, SESSION_SCALE.min)
    : SESSION_SCALE.min;
  const scale = Math.min(
    clamp(size.width / wanted, least, SESSION_SCALE.max),
    Math.max(1, size.height - 2 * PADDING_POINTS) / (bottom - top),
  );
  const view = size.width / scale - opening;
  const spare = view - needed;
  const behind = clamp(
    oneBehind + Math.min(spare, spare * BEHIND_SHARE),
    BEHIND.min,
    BEHIND.max,
  );
  return {
    band: { top, bottom, scale },
    opening,
    behind,
    ahead: view - behind,
  };
}
