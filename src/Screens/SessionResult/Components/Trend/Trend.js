import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import Section from '../../../../Components/Section';
import SeriesChart, { PERCENT_TICKS } from '../../../../Components/SeriesChart';
import { summarise } from '../../../../Model/Scoring/summarise';
import { meanBy } from '../../../../Model/numbers';
import { useTexts } from '../../../../Translations/useTexts';

function meanIn(sessions, figure) {
  const known = sessions.filter((session) => session[figure] !== null);
  return meanBy(known, (session) => session[figure]);
}

/** A session against the last completed ones of the same exercise. */
export default function Trend({ result, earlier }) {
  const { t, format } = useTexts();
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

  /** How fast a session was, to be `shown` and `spoken`. */
  function paceOf({ bpm, tempoPct }) {
    if (tempoPct) {
      const shown = format.percent(tempoPct);
      return { shown: `♩${shown}`, spoken: `${t('common.tempo')} ${shown}` };
    }
    const whole = Math.round(bpm);
    return { shown: `♩${whole}`, spoken: `${whole} ${t('common.units.bpm')}` };
  }

  function pointOf(session) {
    const { startedAt, day, accuracyPct, exercise } = session;
    const write = day === result.day ? format.time : format.date;
    const when = session === now ? t('result.trend.this') : write(startedAt);
    const pace = isTimed ? paceOf(exercise.params) : {};
    const spoken = [when, format.percent(accuracyPct), pace.spoken];
    return {
      value: accuracyPct,
      // A narrow label may break before "PM".
      label: [pace.shown, when.replace(/\s/g, ' ')].filter(Boolean).join('\n'),
      spoken: spoken.filter(Boolean).join(', '),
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
