import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import ChartText from '../../../../Components/ChartText';
import Label from '../../../../Components/Label';
import { useSize } from '../../../../Components/useSize';
import { GUTTER, useTheme } from '../../../../Theme';
import { useFormat } from '../../../../Translations/useFormat';
import { RANGE_CENTS, yOfCents } from '../../utils/centsScale';
import ChartOverview from '../ChartOverview';
import NoteColumn, { COLUMN_HEIGHT, PLOT } from '../NoteColumn';

const AXIS_WIDTH = 32;
const TICKS = [RANGE_CENTS, RANGE_CENTS / 2, 0, -RANGE_CENTS / 2, -RANGE_CENTS];

/** Fits a name like "Sol♯4", and eight notes on a small phone. */
const MIN_COLUMN_WIDTH = 35;

const styles = StyleSheet.create({
  chart: { gap: 4, paddingBottom: 10, paddingRight: 8, paddingTop: 12 },
  caption: { paddingLeft: GUTTER },
  plot: { height: COLUMN_HEIGHT, marginLeft: AXIS_WIDTH },
  overview: { marginLeft: AXIS_WIDTH },
});

function yOf(cents) {
  return PLOT.top + yOfCents(cents, PLOT.height);
}

/**
 * Each note's cents over the tolerance band. Notes keep a readable width, so a
 * long session scrolls sideways, above an overview of all of it.
 */
export default function CentsChart({ result, chosen, onChoose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { notes, toleranceCents } = result;
  const list = useRef(null);
  const { size, ref, onLayout } = useSize();
  const width = size?.width ?? 0;
  const [first, setFirst] = useState(0);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, width / notes.length);
  const inView = width / columnWidth;
  const scrolls = width > 0 && width < MIN_COLUMN_WIDTH * notes.length;
  const chosenPlace = notes.indexOf(chosen);
  const offset = useRef(0);

  const centreOn = useCallback(
    (place) => {
      const left = Math.max(0, (place + 0.5) * columnWidth - width / 2);
      list.current?.scrollToOffset({ offset: left, animated: false });
    },
    [columnWidth, width],
  );

  function follow({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.x;
    setFirst(Math.round(offset.current / columnWidth));
  }

  useEffect(
    function showChosen() {
      const left = chosenPlace * columnWidth;
      const right = left + columnWidth;
      if (
        scrolls &&
        (left < offset.current || right > offset.current + width)
      ) {
        centreOn(chosenPlace);
      }
    },
    [centreOn, chosenPlace, columnWidth, scrolls, width],
  );

  return (
    <View style={styles.chart}>
      <Label variant="caption" color="secondaryText" style={styles.caption}>
        {t('result.chart.axis', { cents: toleranceCents })}
      </Label>
      <View
        ref={ref}
        role="group"
        aria-label={t('result.chart.spoken')}
        style={styles.plot}
        onLayout={onLayout}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={COLUMN_HEIGHT}>
            <Path
              d={TICKS.map((cents) => `M0 ${yOf(cents)}H${width}`).join('')}
              stroke={colors.fill}
            />
            <Rect
              y={yOf(toleranceCents)}
              width={width}
              height={yOf(-toleranceCents) - yOf(toleranceCents)}
              fill={colors.inTuneFill}
            />
            <Path d={`M0 ${yOf(0)}H${width}`} stroke={colors.muted} />
          </Svg>
          {TICKS.map((cents) => (
            <ChartText
              key={cents}
              align="right"
              left={-AXIS_WIDTH}
              width={AXIS_WIDTH - 4}
              y={yOf(cents)}
            >
              {format.signed(cents)}
            </ChartText>
          ))}
        </View>
        <FlatList
          ref={list}
          horizontal
          data={notes}
          extraData={`${chosenPlace} ${columnWidth}`}
          keyExtractor={({ index }) => String(index)}
          getItemLayout={(_, index) => ({
            index,
            length: columnWidth,
            offset: index * columnWidth,
          })}
          renderItem={({ item }) => (
            <NoteColumn
              note={item}
              result={result}
              width={columnWidth}
              isChosen={item === chosen}
              onPress={onChoose}
            />
          )}
          scrollEventThrottle={50}
          showsHorizontalScrollIndicator={false}
          windowSize={3}
          onScroll={follow}
        />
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
