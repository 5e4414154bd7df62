import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import ChartText from '../../../../Components/ChartText';
import Touchable from '../../../../Components/Touchable';
import { verdictColor, VerdictShape } from '../../../../Components/VerdictMark';
import { IN_TIME_MS } from '../../../../Model/Scoring/verdict';
import { groupsOf } from '../../../../Model/groupsOf';
import { clamp } from '../../../../Model/numbers';
import { RADIUS, themedStyles, useTheme } from '../../../../Theme';
import { spokenNoteName } from '../../../../Translations/musicWords';
import { useTexts } from '../../../../Translations/useTexts';
import { yOfCents } from '../../utils/centsScale';
import { describeVerdict } from '../../utils/describeNote';

// In points, from the top of a column.
export const PLOT = { top: 12, height: 140 };
const TIMING_Y = 167;
export const COLUMN_HEIGHT = 208;
const MARK_SIZE = 15;
const GAP_WIDTH = 24;

/** An onset this far from its beat reaches the edge of its track. */
const TRACK = { ms: 300, reach: 13 };

const useStyles = themedStyles((colors) => ({
  block: { flexDirection: 'row', height: COLUMN_HEIGHT, position: 'absolute' },
  drawing: { position: 'absolute' },
  column: {
    borderRadius: RADIUS,
    flex: 1,
    justifyContent: 'flex-end',
    minWidth: 0,
    paddingBottom: 3,
  },
  name: { marginHorizontal: -8 },
  chosen: {
    outlineColor: colors.accent,
    outlineOffset: -1.5,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
}));

function pathOf(points, shapeOf) {
  return points.map(shapeOf).join('');
}

/** A bar from the beat to where the note began: left if early, right if late. */
function onsetBar({ x, ms }) {
  const share = clamp(ms / TRACK.ms, -1, 1);
  return `M${x} ${TIMING_Y}h${share * TRACK.reach}`;
}

/** The marks, stems and onsets of some notes, with one path for each colour. */
function Drawing({ notes, columnWidth, style }) {
  const { colors } = useTheme();
  const points = notes.map((note, place) => ({
    verdict: note.verdict,
    ms: note.onsetErrorMs,
    x: (place + 0.5) * columnWidth,
    y: PLOT.top + yOfCents(note.centsOffset, PLOT.height),
  }));
  const timed = points.filter(({ ms }) => ms !== null);
  const onsets = groupsOf(timed, ({ ms }) =>
    Math.abs(ms) > IN_TIME_MS ? colors.nearMark : colors.muted,
  );
  const stem = ({ x, y }) => `M${x} ${PLOT.top + PLOT.height / 2}V${y}`;
  // Hides the band, so that the cross doesn't seem to lie in tune.
  const gap = ({ x }) => `M${x} ${PLOT.top}v${PLOT.height}`;
  return (
    <Svg
      width={notes.length * columnWidth}
      height={COLUMN_HEIGHT}
      style={style}
    >
      {[...groupsOf(points, ({ verdict }) => verdict)].flatMap(
        ([verdict, some]) => [
          <Path
            key={`${verdict} stems`}
            d={pathOf(some, verdict === 'missed' ? gap : stem)}
            stroke={
              verdict === 'missed' ? colors.fill : verdictColor(verdict, colors)
            }
            strokeWidth={verdict === 'missed' ? GAP_WIDTH : 2}
          />,
          <VerdictShape
            key={verdict}
            verdict={verdict}
            points={some}
            size={MARK_SIZE}
          />,
        ],
      )}
      {[...onsets].map(([color, some]) => (
        <Path
          key={color}
          d={pathOf(some, onsetBar)}
          stroke={color}
          strokeWidth={6}
        />
      ))}
      {timed.length > 0 && (
        <Path
          d={pathOf(timed, ({ x }) => `M${x} ${TIMING_Y - 6}v12`)}
          stroke={colors.secondaryText}
        />
      )}
    </Svg>
  );
}

/**
 * Some neighbouring notes of the cents chart. Each has its mark on a stem, its
 * onset against the beat, its name and its number.
 *
 * @param {number} props.from The place of the first, and `to` of the one after the last.
 * @param {?object} props.chosen The chosen note, if it is among them.
 */
function NoteColumns({ result, from, to, columnWidth, chosen, onPress }) {
  const { t, format } = useTexts();
  const styles = useStyles();
  const notes = result.notes.slice(from, to);
  const hint = t('result.note.playHint');

  function spokenOf(note) {
    const number = t('result.note.number', { number: note.index + 1 });
    const name = spokenNoteName(note.spelling, t, format.language);
    return `${number}, ${name}: ${describeVerdict(note, result, t, format)}`;
  }

  return (
    <View
      style={[
        styles.block,
        { left: from * columnWidth, width: notes.length * columnWidth },
      ]}
    >
      <Drawing notes={notes} columnWidth={columnWidth} style={styles.drawing} />
      {notes.map((note) => (
        <Touchable
          key={note.index}
          aria-label={spokenOf(note)}
          accessibilityHint={hint}
          style={[styles.column, note === chosen && styles.chosen]}
          onPress={() => onPress(note)}
        >
          <ChartText color="text" style={styles.name}>
            {`${format.note(note.spelling)}\n${note.index + 1}`}
          </ChartText>
        </Touchable>
      ))}
    </View>
  );
}

export default memo(NoteColumns);
