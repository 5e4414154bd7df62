import { StyleSheet } from 'react-native';

import { describeExercise } from '../../../../Translations/describeExercise';
import { useTexts } from '../../../../Translations/useTexts';
import Card from '../../../Card';
import Label from '../../../Label';

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, justifyContent: 'center' },
});

/** What comes next, why, and in how many seconds. */
export default function NextUp({ next, countdown, style }) {
  const { t, language } = useTexts();
  const { seconds, isPaused } = countdown;
  const words = next?.exercise && describeExercise(next.exercise, t, language);
  return (
    <Card style={[styles.card, style]}>
      <Label
        variant={words ? 'heading' : 'title'}
        color="secondaryText"
        centered
      >
        {next?.reason}
      </Label>
      {words && (
        <>
          <Label role="heading" aria-level={1} variant="title" centered>
            {words.title}
          </Label>
          <Label color="secondaryText" centered>
            {words.detail}
          </Label>
          <Label variant="title" color="accent" centered>
            {isPaused
              ? t('session.paused.title')
              : t('routine.startsIn', { seconds })}
          </Label>
        </>
      )}
    </Card>
  );
}
