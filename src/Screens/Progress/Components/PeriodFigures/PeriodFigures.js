import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../../Components/Card';
import Figure from '../../../../Components/Figure';
import Label from '../../../../Components/Label';
import Section from '../../../../Components/Section';
import { PERIOD_DAYS } from '../../../../Model/Statistics/periods';
import { useActiveProfile } from '../../../../State/profiles';
import { profileLabel } from '../../../../Translations/profileLabel';
import { useTexts } from '../../../../Translations/useTexts';

const HOURS_FROM_MINUTES = 600;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  figure: { flexBasis: 120, flexGrow: 1, flexShrink: 1 },
});

/** A period's figures, each with its change against the period before. */
function PeriodFigures({ statistics }) {
  const { t, format } = useTexts();
  const profile = useActiveProfile();
  const { period, figures, before, daysInARow } = statistics;
  const { sessions, minutes, accuracyPct, meanAbsCents } = figures;
  const isHours = minutes >= HOURS_FROM_MINUTES;

  /** @param {1|-1} better The direction in which the figure improves. */
  function change(figure, better, digits = 0) {
    if (figures[figure] === null || (before?.[figure] ?? null) === null) {
      return null;
    }
    const by = Number((figures[figure] - before[figure]).toFixed(digits));
    return (
      <Label
        variant="caption"
        color={by * better > 0 ? 'inTune' : 'secondaryText'}
      >
        {by === 0
          ? t('progress.change.none')
          : t(`progress.change.${figure}`, {
              by: format.signed(by, digits),
              count: Math.abs(by),
            })}
      </Label>
    );
  }

  return (
    <Section
      title={[
        profileLabel(profile, t),
        t('progress.sessions', {
          count: sessions,
          number: format.number(sessions),
        }),
      ].join(' · ')}
      note={before && t('progress.change.note', { days: PERIOD_DAYS[period] })}
    >
      <Card style={styles.card}>
        <Figure
          name={t('result.accuracy')}
          value={format.percent(accuracyPct)}
          style={styles.figure}
        >
          {change('accuracyPct', 1)}
        </Figure>
        <Figure
          name={t('result.meanCents')}
          value={format.number(meanAbsCents, 1)}
          unit={meanAbsCents !== null && t('common.units.cents')}
          style={styles.figure}
        >
          {change('meanAbsCents', -1, 1)}
        </Figure>
        <Figure
          name={t('progress.time')}
          value={
            isHours
              ? format.number(minutes / 60)
              : format.number(minutes, minutes < 10 ? 1 : 0)
          }
          unit={t(isHours ? 'progress.hours' : 'progress.minutes')}
          style={styles.figure}
        >
          {change('minutes', 1, minutes < 10 ? 1 : 0)}
        </Figure>
        <Figure
          name={t('progress.daysInARow')}
          value={format.number(daysInARow)}
          style={styles.figure}
        />
      </Card>
    </Section>
  );
}

export default memo(PeriodFigures);
