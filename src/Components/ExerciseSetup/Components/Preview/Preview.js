import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../../../Theme';
import { describeExercise } from '../../../../Translations/describeExercise';
import { placeName } from '../../../../Translations/musicWords';
import { useTexts } from '../../../../Translations/useTexts';
import Card from '../../../Card';
import Label from '../../../Label';
import { Staff } from '../../../Staff';

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: GUTTER, paddingTop: 12 },
  hand: { paddingBottom: 12, paddingHorizontal: GUTTER },
});

/** An exercise's name, its notation, and what it asks of the left hand. */
function Preview({ plan }) {
  const { t, language } = useTexts();
  const { exercise, score, notes } = plan;
  const { title, detail } = describeExercise(exercise, t, language);
  const first = { ...notes[0], instrument: exercise.instrument };
  const count = notes.filter(({ shifted }) => shifted).length;

  return (
    <Card flush>
      <View style={styles.heading}>
        <Label role="heading" aria-level={2} variant="heading">
          {title}
        </Label>
        <Label variant="caption" color="secondaryText">
          {detail}
        </Label>
      </View>
      <Staff score={score} />
      <Label variant="caption" color="secondaryText" style={styles.hand}>
        {t('setup.startsWith', { place: placeName(first, t, language) })}{' '}
        {count > 0 ? t('setup.shifts', { count }) : t('setup.staysInPosition')}
      </Label>
    </Card>
  );
}

export default memo(Preview);
