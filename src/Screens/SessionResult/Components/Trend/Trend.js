import { useTranslation } from 'react-i18next';

import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import Section from '../../../../Components/Section';
import SeriesChart, { PERCENT_TICKS } from '../../../../Components/SeriesChart';
import { summarise } from '../../../../Model/Scoring/summarise';
import { meanOf, sampleOf } from '../../../../Model/Statistics/samples';
import { useFormat } from '../../../../Translations/useFormat';

const SHORT_DATE = { day: 'numeric', month: 'numeric' };
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

function meanIn(sessions, figure) {
  const values = sessions.map((session) => session[figure]);
  return meanOf(sampleOf(values.filter((value) => value !== null)));
}

/** A session against the last completed ones of the same exercise. */
export default function Trend({ result, earlier }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCompleted = result.state === 'completed';
  const now = { ...result, ...summarise(result.notes) };
  const isTimed = result.exercise.params.pacing !== 'waiting';

  if (earlier.length === 0) {
    return (
      <Section title={t('result.trend.title')}>
        <Card>
          <Label color="secondaryText">
            {t(isCompleted ? 'result.trend.first' : 'result.trend.stopped')}
          </Label>
        </Card>
      </Section>
    );
  }

  function pointOf(session) {
    const bpm = Math.round(session.exercise.params.bpm);
    const label =
      session === now
        ? t('result.trend.this')
        : format.date(
            session.startedAt,
            session.day === result.day ? TIME : SHORT_DATE,
          );
    const score = `${label}, ${format.percent(session.accuracyPct)}`;
    return {
      value: session.accuracyPct,
      label,
      note: isTimed ? `♩${bpm}` : undefined,
      spoken: isTimed ? `${score}, ${bpm} ${t('common.units.bpm')}` : score,
    };
  }

  const points = (isCompleted ? [...earlier, now] : earlier).map(pointOf);
  const centsBefore = meanIn(earlier, 'meanAbsCents');
  const otherTolerances = [
    ...new Set(earlier.map(({ toleranceCents }) => toleranceCents)),
  ].filter((cents) => cents !== result.toleranceCents);
  const spoken = points.map((point) => point.spoken);

  return (
    <Section title={t('result.trend.title')}>
      <Card>
        <Label>
          {isCompleted
            ? t('result.trend.against', {
                count: earlier.length,
                now: format.percent(now.accuracyPct),
                before: format.percent(meanIn(earlier, 'accuracyPct')),
              })
            : t('result.trend.stopped')}
        </Label>
        {isCompleted && now.meanAbsCents !== null && centsBefore !== null && (
          <Label variant="caption" color="secondaryText">
            {t('result.trend.cents', {
              now: format.number(now.meanAbsCents, 1),
              before: format.number(centsBefore, 1),
            })}
          </Label>
        )}
        {otherTolerances.length > 0 && (
          <Label variant="caption" color="secondaryText">
            {t('result.trend.otherTolerance', {
              now: result.toleranceCents,
              before: otherTolerances.map((cents) => `±${cents}`).join(', '),
            })}
          </Label>
        )}
        <SeriesChart
          kind="line"
          description={`${t('result.trend.chart')}: ${spoken.join('; ')}`}
          points={points}
          ticks={PERCENT_TICKS}
          write={format.percent}
        />
      </Card>
    </Section>
  );
}
