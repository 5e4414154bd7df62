import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import Label from '../../../../Components/Label';
import { describeExercise } from '../../../../Translations/describeExercise';
import { useTexts } from '../../../../Translations/useTexts';
import { useScreenShape } from '../../utils/useScreenShape';

// The music needs the room more than its title does.
const COMPACT = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', padding: 4 },
  titles: { flex: 1 },
});

/**
 * Back, the exercise's title, and Metronome, which pauses the session.
 * @param {string} [props.caption] Why the routine plays it. Back is then End.
 */
function TitleBar({ plan, caption }) {
  const { t, language } = useTexts();
  const navigation = useNavigation();
  const { isSideways, hasLargeText } = useScreenShape();
  const { title, detail } = describeExercise(plan.exercise, t, language);
  return (
    <View style={styles.bar}>
      <Button
        iconOnly
        kind="plain"
        icon={caption ? 'close' : 'chevron-back'}
        label={t(caption ? 'routine.end' : 'common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Label role="heading" aria-level={1} variant="heading" {...COMPACT}>
          {title}
        </Label>
        <Label variant="caption" color="secondaryText" {...COMPACT}>
          {caption ? `${caption} · ${detail}` : detail}
        </Label>
      </View>
      <Button
        iconOnly={!isSideways || hasLargeText}
        kind="plain"
        icon="timer-outline"
        label={t('common.screens.Metronome')}
        hint={t('session.metronomeHint')}
        onPress={() =>
          navigation.navigate('Metronome', { beat: plan.beats[0] })
        }
      />
    </View>
  );
}

export default memo(TitleBar);
