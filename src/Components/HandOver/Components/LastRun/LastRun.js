import { StyleSheet } from 'react-native';

import { wasPlayedThrough } from '../../../../Model/Routine/grades';
import { summarise } from '../../../../Model/Scoring/summarise';
import { wasHeard } from '../../../../Model/Statistics/sessionRules';
import { useAdviceOn } from '../../../../State/Routine/queries';
import {
  caveatOf,
  describeAdvice,
} from '../../../../Translations/describeAdvice';
import { useTexts } from '../../../../Translations/useTexts';
import Card from '../../../Card';
import Icon from '../../../Icon';
import Label from '../../../Label';

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, justifyContent: 'center' },
});

function Sentence({ children }) {
  return (
    <Label role="alert" variant="title" centered>
      {children}
    </Label>
  );
}

function Score({ result }) {
  const { t, format } = useTexts();
  const advice = useAdviceOn(result);
  const { accuracyPct, rhythmPct } = summarise(result.notes);
  const caveat = advice && caveatOf(advice, t);
  const rhythm =
    rhythmPct !== null && `${t('result.rhythm')} ${format.percent(rhythmPct)}`;
  return (
    <>
      <Label color="secondaryText">{t('result.accuracy')}</Label>
      <Label variant="display" color="accent">
        {format.percent(accuracyPct)}
      </Label>
      {rhythm && (
        <Label variant="heading" color="accent">
          {rhythm}
        </Label>
      )}
      {advice && (
        <Sentence>{describeAdvice(advice, t, format).headline}</Sentence>
      )}
      {caveat && <Label centered>{caveat}</Label>}
    </>
  );
}

/** The score of a run and one sentence on it, or why it has none. */
export default function LastRun({ result, style }) {
  const { t } = useTexts();
  const why = wasHeard(result) ? 'routine.stopped' : 'routine.nobody';
  return (
    <Card style={[styles.card, style]}>
      {wasPlayedThrough(result) ? (
        <Score result={result} />
      ) : (
        <>
          <Icon name="pause-circle-outline" size={48} />
          <Sentence>{t(why)}</Sentence>
        </>
      )}
    </Card>
  );
}
