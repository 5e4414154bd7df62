import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import BelowFold from '../../../../Components/BelowFold';
import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import Section from '../../../../Components/Section';
import SeriesChart, {
  PERCENT_TICKS,
  ticksFor,
} from '../../../../Components/SeriesChart';
import { useTexts } from '../../../../Translations/useTexts';
import { axisLabels, spokenDates } from '../../utils/pointDates';

const WHOLE_FROM = 20;

const styles = StyleSheet.create({ card: { gap: 20 } });

/** Accuracy, mean cents and minutes, over the same days. */
function Charts({ statistics: { points, span, figures } }) {
  const { t, format } = useTexts();
  const labels = axisLabels(points, format);
  const dates = spokenDates(points, format);
  const restCount = points.filter(({ sessions }) => sessions === 0).length;

  /** All values of a chart get the same digits: a tenth only if they are small. */
  function writerFor(values) {
    const digits = Math.max(...values) < WHOLE_FROM ? 1 : 0;
    return (value) => format.number(value, digits);
  }

  function chart(figure, { isPercent, ...props }) {
    const title = t(`progress.charts.${figure}`);
    const values = points.map((point) =>
      point.sessions > 0 ? point[figure] : null,
    );
    const write = isPercent ? format.percent : writerFor(values);
    const spoken = values.flatMap((value, index) =>
      value === null ? [] : [`${dates[index]}: ${write(value)}`],
    );
    return (
      <View>
        <Label bold>{title}</Label>
        <SeriesChart
          description={`${title}. ${spoken.join('; ')}`}
          points={values.map((value, index) => ({
            value,
            label: labels[index],
            isRest: points[index].sessions === 0,
          }))}
          ticks={isPercent ? PERCENT_TICKS : ticksFor(values)}
          writeTick={isPercent ? format.percent : format.number}
          write={write}
          {...props}
        />
      </View>
    );
  }

  const notes = [
    span > 1 && t('progress.charts.span', { days: span }),
    restCount > 0 && t('progress.charts.rest'),
  ];
  return (
    <Section note={notes.filter(Boolean).join(' ')}>
      <Card style={styles.card}>
        {figures.accuracyPct === null ? (
          <Label color="secondaryText">
            {t('progress.charts.onlyStopped')}
          </Label>
        ) : (
          chart('accuracyPct', { kind: 'line', isPercent: true })
        )}
        <BelowFold>
          {figures.meanAbsCents !== null &&
            chart('meanAbsCents', { kind: 'line', height: 64 })}
          {chart('minutesADay', { kind: 'bars', height: 64 })}
        </BelowFold>
      </Card>
    </Section>
  );
}

export default memo(Charts);
