import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';

import ChartText from '../../../../Components/ChartText';
import Touchable from '../../../../Components/Touchable';
import { verdictColor, VerdictShape } from '../../../../Components/VerdictMark';
import { RADIUS, themedStyles, useTheme } from '../../../../Theme';
import { spokenNoteName } from '../../../../Translations/musicWords';
import { useFormat } from '../../../../Translations/useFormat';
import { yOfCents } from '../../utils/centsScale';
import { describeNote } from '../../utils/describeNote';

// In points, from the top of a column.
export const PLOT = { top: 12, height: 140 };
export const COLUMN_HEIGHT = 194;
const NAME_Y = 169;
const NUMBER_Y = 183;
const MARK_SIZE = 15;
const GAP_WIDTH = 24;

const useStyles = themedStyles((colors) => ({
  column: { borderRadius: RADIUS, minWidth: 0 },
  chosen: {
    outlineColor: colors.accent,
    outlineOffset: -1.5,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
}));

/** One note of the cents chart: its mark on a stem, its name and its number. */
function NoteColumn({ note, result, width, isChosen, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  const x = width / 2;
  const y = PLOT.top + yOfCents(note.centsOffset, PLOT.height);
  const name = spokenNoteName(note.spelling, t, format.language);
  const { verdict } = describeNote(note, result, t, format);
  const number = t('result.note.number', { number: note.index + 1 });
  return (
    <Touchable
      aria-label={`${number}, ${name}: ${verdict}`}
      accessibilityHint={t('result.note.playHint')}
      style={[styles.column, isChosen && styles.chosen, { width }]}
      onPress={() => onPress(note)}
    >
      <Svg width={width} height={COLUMN_HEIGHT}>
        {note.verdict === 'missed' && (
          // Hides the band, so that the cross doesn't seem to lie in tune.
          <Rect
            x={x - GAP_WIDTH / 2}
            y={PLOT.top}
            width={GAP_WIDTH}
            height={PLOT.height}
            rx={4}
            fill={colors.fill}
          />
        )}
        <Path
          d={`M${x} ${PLOT.top + PLOT.height / 2}V${y}`}
          stroke={verdictColor(note.verdict, colors)}
          strokeWidth={2}
        />
        <VerdictShape verdict={note.verdict} x={x} y={y} size={MARK_SIZE} />
      </Svg>
      <ChartText bold color="text" left={-8} width={width + 16} y={NAME_Y}>
        {format.note(note.spelling)}
      </ChartText>
      <ChartText left={0} width={width} y={NUMBER_Y}>
        {note.index + 1}
      </ChartText>
    </Touchable>
  );
}

export default memo(NoteColumn);
