import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { TICKS_WIDTH } from '../../../../Components/ChartTicks';
import Label from '../../../../Components/Label';
import { useCardWidth } from '../../../../Components/useCardWidth';
import { GUTTER, useTheme } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import { RANGE_CENTS, yOfCents } from '../../utils/centsScale';
import CentsGrid from '../CentsGrid';

const PLOT = { top: 10, height: 64 };
const INSET = 3;

const styles = StyleSheet.create({
  caption: { paddingHorizontal: GUTTER },
  plot: { height: 2 * PLOT.top + PLOT.height, marginBottom: 4 },
});

/** A note's pitch from its start to its end, so that a scoop or a vibrato shows. */
export default function Contour({ contour, toleranceCents }) {
  const { t, format } = useTexts();
  const { colors } = useTheme();
  const width = useCardWidth() - TICKS_WIDTH - GUTTER;
  const furthest = Math.max(1, ...contour.map(Math.abs));
  const range = RANGE_CENTS * Math.ceil(furthest / RANGE_CENTS);
  const step = (width - 2 * INSET) / (contour.length - 1);
  const line = contour.map(
    (cents, place) =>
      `${INSET + place * step} ${PLOT.top + yOfCents(cents, PLOT.height, range)}`,
  );
  const spoken = t('result.note.contourSpoken', {
    start: format.signed(contour[0]),
    end: format.signed(contour[contour.length - 1]),
  });
  return (
    <>
      <Label
        aria-hidden
        variant="caption"
        color="secondaryText"
        style={styles.caption}
      >
        {t('result.note.contour')}
      </Label>
      <View accessible role="img" aria-label={spoken} style={styles.plot}>
        <CentsGrid
          plot={PLOT}
          ticks={[range, 0, -range]}
          toleranceCents={toleranceCents}
          width={width}
        >
          <Path
            d={`M${line.join('L')}`}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeWidth={2.5}
          />
        </CentsGrid>
      </View>
    </>
  );
}
