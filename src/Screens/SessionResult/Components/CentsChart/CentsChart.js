import { ScrollView, StyleSheet, View } from 'react-native';

import { TICKS_WIDTH } from '../../../../Components/ChartTicks';
import Label from '../../../../Components/Label';
import { useCardWidth } from '../../../../Components/useCardWidth';
import { GUTTER } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import { RANGE_CENTS } from '../../utils/centsScale';
import { useNotesInView } from '../../utils/useNotesInView';
import CentsGrid from '../CentsGrid';
import ChartOverview from '../ChartOverview';
import NoteColumns, { COLUMN_HEIGHT, PLOT } from '../NoteColumns';

const RIGHT_MARGIN = 4;
const TICKS = [1, 0.5, 0, -0.5, -1].map((share) => share * RANGE_CENTS);

/** Fits a name like "Sol♯4", and eight notes on a phone. */
const MIN_COLUMN_WIDTH = 34;

/** Notes are drawn in blocks, and only the blocks within `NEAR` notes of the view. */
const BLOCK = 8;
const NEAR = 4;

const styles = StyleSheet.create({
  chart: {
    gap: 4,
    paddingBottom: 10,
    paddingRight: RIGHT_MARGIN,
    paddingTop: 12,
  },
  caption: { paddingLeft: GUTTER },
  plot: { height: COLUMN_HEIGHT, paddingLeft: TICKS_WIDTH },
  overview: { marginLeft: TICKS_WIDTH },
});

/**
 * Each note's cents over the tolerance band, and its onset under them. Notes keep
 * a readable width, so a long session scrolls sideways, above an overview.
 */
export default function CentsChart({ result, chosen, onChoose }) {
  const { t } = useTexts();
  const { notes, toleranceCents } = result;
  const width = useCardWidth() - TICKS_WIDTH - RIGHT_MARGIN;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, width / notes.length);
  const inView = width / columnWidth;
  const scrolls = width < MIN_COLUMN_WIDTH * notes.length;
  const chosenPlace = notes.indexOf(chosen);
  const { first, centreOn, scrollProps } = useNotesInView(
    { count: notes.length, columnWidth, inView },
    chosenPlace,
  );

  const blocks = Array.from(
    { length: Math.ceil(notes.length / BLOCK) },
    (_, block) => block * BLOCK,
  ).filter(
    (from) => from + BLOCK + NEAR > first && from < first + inView + NEAR,
  );
  const isTimed = notes.some(({ onsetErrorMs }) => onsetErrorMs !== null);

  return (
    <View style={styles.chart}>
      <Label variant="caption" color="secondaryText" style={styles.caption}>
        {t('result.chart.axis', { cents: toleranceCents })}
        {isTimed && `\n${t('result.chart.timing')}`}
      </Label>
      <View
        role="group"
        aria-label={t('result.chart.spoken')}
        style={styles.plot}
      >
        <CentsGrid
          plot={PLOT}
          ticks={TICKS}
          toleranceCents={toleranceCents}
          width={width}
        />
        <ScrollView
          {...scrollProps}
          horizontal
          contentContainerStyle={{ width: notes.length * columnWidth }}
          scrollEventThrottle={50}
          showsHorizontalScrollIndicator={false}
        >
          {blocks.map((from) => (
            <NoteColumns
              key={from}
              result={result}
              from={from}
              to={from + BLOCK}
              columnWidth={columnWidth}
              chosen={
                Math.floor(chosenPlace / BLOCK) * BLOCK === from ? chosen : null
              }
              onPress={onChoose}
            />
          ))}
        </ScrollView>
      </View>
      {scrolls && (
        <ChartOverview
          notes={notes}
          width={width}
          first={first}
          inView={inView}
          style={styles.overview}
          onPoint={centreOn}
        />
      )}
    </View>
  );
}
