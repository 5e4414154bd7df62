import { memo, useMemo } from 'react';
import { Rect } from 'react-native-svg';

import { engraveBar } from '../../../Model/Notation/engrave';
import { useTheme } from '../../../Theme';
import { VerdictShape, verdictColor } from '../../VerdictMark';
import { MARK_LANE } from '../utils/fitStaff';
import Ink from './Ink';
import Panel from './Panel';

const MARK_SIZE = 17;
const HIGHLIGHT = { reach: 12, padding: 3, radius: 6 };
// Staff lines run this far into the next bar, or rounding would leave a seam.
// Phones cut an Svg down to whole points, and a unit can be less than one.
const OVERLAP = 2;

const Mark = memo(VerdictShape);

function verdictOf({ noteIndex }, { verdicts }) {
  return verdicts?.[noteIndex]?.verdict;
}

function isTarget({ noteIndex }, { targetIndex }) {
  return noteIndex !== undefined && noteIndex === targetIndex;
}

function Highlight({ note, band, color }) {
  const { reach, padding, radius } = HIGHLIGHT;
  const left = Math.min(note.x - reach, note.ink.left - padding);
  return (
    <Rect
      testID="target-note"
      x={left}
      y={band.top}
      width={note.x + reach - left}
      height={band.bottom - band.top}
      rx={radius}
      fill={color}
      fillOpacity={0.2}
    />
  );
}

/**
 * One bar in an `Svg` of its own, engraved when it is first shown. In a session
 * it also takes `targetIndex` and `verdicts`.
 */
function Bar({ layout, index, band, ...progress }) {
  const { colors } = useTheme();
  const { frame, notes, width } = useMemo(
    () => engraveBar(layout, index),
    [layout, index],
  );
  const isLast = index === layout.bars.length - 1;

  function colorOf(note) {
    if (verdictOf(note, progress)) {
      return verdictColor(verdictOf(note, progress), colors);
    }
    if (isTarget(note, progress)) {
      return colors.accent;
    }
    return note.isMuted ? colors.muted : colors.text;
  }

  return (
    <Panel
      band={band}
      width={width + OVERLAP}
      linesTo={layout.bars[index].width + (isLast ? 0 : OVERLAP)}
      behind={notes
        .filter((note) => isTarget(note, progress))
        .map((note) => (
          <Highlight
            key={note.x}
            note={note}
            band={band}
            color={colors.accent}
          />
        ))}
    >
      {notes.map((note) => (
        <Ink key={note.x} ink={note.ink} color={colorOf(note)} />
      ))}
      <Ink ink={frame} color={colors.text} />
      {notes
        .filter((note) => note.isAttack && verdictOf(note, progress))
        .map((note) => (
          <Mark
            key={note.x}
            verdict={verdictOf(note, progress)}
            x={note.x}
            y={layout.bottom + MARK_LANE / 2}
            size={MARK_SIZE}
          />
        ))}
    </Panel>
  );
}

/** A new target or verdict redraws only the bar that it falls in. */
function looksTheSame(before, after) {
  const { layout, index, band } = after;
  return (
    before.layout === layout &&
    before.index === index &&
    before.band === band &&
    layout.bars[index].symbols.every(
      ({ event }) =>
        isTarget(event, before) === isTarget(event, after) &&
        verdictOf(event, before) === verdictOf(event, after),
    )
  );
}

export default memo(Bar, looksTheSame);
