import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import Section from '../../../../Components/Section';
import SeriesChart, {
  PERCENT_TICKS,
  ticksFor,
} from '../../../../Components/SeriesChart';
import { useFormat } from '../../../../Translations/useFormat';
import { axisLabels, spokenDates } from '../../utils/pointDates';

const styles = StyleSheet.create({ card: { gap: 20 } });

/** Accuracy, mean cents and minutes, over the same days. */
export default function Charts({ statistics: { points, span } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = axisLabels(points, format);
  const dates = spokenDates(points, format);
  const restCount = points.filter(({ sessions }) => sessions === 0).length;

  function small(value) {
    return format.number(value, value < 10 && !Number.isInteger(value) ? 1 : 0);
  }

  function chart(figure, { ticks, write = small, ...props }) {
    const title = t(`progress.charts.${figure}`);
    const values = points.map((point) =>
      point.sessions > 0 ? point[figure] : null,
    );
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
          ticks={ticks ?? ticksFor(values)}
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
        {chart('accuracyPct', {
          kind: 'line',
          ticks: PERCENT_TICKS,
          write: format.percent,
        })}
        {chart('meanAbsCents', { kind: 'line', height: 64 })}
        {chart('minutesADay', { kind: 'bars', height: 64 })}
      </Card>
    </Section>
  );
}
