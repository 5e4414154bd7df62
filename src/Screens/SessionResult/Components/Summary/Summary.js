import { View } from 'react-native';

import AccuracyRing from '../../../../Components/AccuracyRing';
import Card from '../../../../Components/Card';
import Figure from '../../../../Components/Figure';
import Label from '../../../../Components/Label';
import VerdictMark from '../../../../Components/VerdictMark';
import { kindOf } from '../../../../Model/Exercises/kinds';
import { summarise } from '../../../../Model/Scoring/summarise';
import { themedStyles } from '../../../../Theme';
import { describeExercise } from '../../../../Translations/describeExercise';
import { useTexts } from '../../../../Translations/useTexts';

const useStyles = themedStyles((colors) => ({
  card: { gap: 12 },
  scores: { alignItems: 'center', flexDirection: 'row', gap: 24 },
  accuracy: { alignItems: 'center', gap: 2 },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  figure: { flexBasis: 130, flexGrow: 1, flexShrink: 1 },
  counts: {
    borderTopColor: colors.fill,
    borderTopWidth: 1,
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: 12,
  },
  count: { alignItems: 'center', flexGrow: 1 },
  marked: { alignItems: 'center', flexDirection: 'row', gap: 4 },
}));

/** What was played and its figures. The counts double as the chart's key. */
export default function Summary({ result }) {
  const { t, format } = useTexts();
  const styles = useStyles();
  const { noteCount, accuracyPct, meanAbsCents, rhythmPct, counts } = summarise(
    result.notes,
  );
  const { title, detail } = describeExercise(
    result.exercise,
    t,
    format.language,
  );
  const isStopped = result.state === 'aborted';
  const isTimed = result.exercise.params.pacing !== 'waiting';
  const facts = [
    format.dateTime(result.startedAt),
    // The detail of random notes has their number already.
    (isStopped || kindOf(result.exercise).filedUnder !== 'random') &&
      t(isStopped ? 'result.stopped' : 'result.played', { count: noteCount }),
  ];
  // A note can be behind the beat without being marked late, so "0 Late" would
  // seem to deny the rhythm figure.
  const verdicts = Object.entries(counts).filter(
    ([verdict, count]) => count > 0 || verdict !== 'late',
  );

  return (
    <Card style={styles.card}>
      <View>
        <Label role="heading" aria-level={2} variant="heading">
          {title}
        </Label>
        <Label variant="caption" color="secondaryText">
          {detail}
        </Label>
        <Label variant="caption" color="secondaryText">
          {facts.filter(Boolean).join(' · ')}
        </Label>
      </View>
      <View style={styles.scores}>
        <View accessible style={styles.accuracy}>
          <AccuracyRing percent={noteCount ? accuracyPct : null} size={100} />
          <Label variant="caption" color="secondaryText">
            {t('result.accuracy')}
          </Label>
        </View>
        <View style={styles.figures}>
          <Figure
            name={t('result.meanCents')}
            value={format.number(meanAbsCents, 1)}
            unit={meanAbsCents !== null && t('common.units.cents')}
            style={styles.figure}
          />
          <Figure
            name={t('result.rhythm')}
            value={format.percent(rhythmPct)}
            unit={!isTimed && t('result.untimed')}
            style={styles.figure}
          />
        </View>
      </View>
      <View style={styles.counts}>
        {verdicts.map(([verdict, count]) => (
          <View
            key={verdict}
            accessible
            role="group"
            aria-label={`${t(`common.verdicts.${verdict}`)}: ${count}`}
            style={styles.count}
          >
            <View style={styles.marked}>
              <VerdictMark verdict={verdict} size={14} />
              <Label bold>{count}</Label>
            </View>
            <Label variant="caption" color="secondaryText">
              {t(`common.verdicts.${verdict}`)}
            </Label>
          </View>
        ))}
      </View>
    </Card>
  );
}
