import { StyleSheet, View } from 'react-native';

import Button from '../../../Components/Button';
import Label from '../../../Components/Label';
import { useTexts } from '../../../Translations/useTexts';
import { describePlace } from '../utils/describePlace';
import { NO_MELODY } from '../utils/useMelody';

const styles = StyleSheet.create({
  // Tall enough for three lines, so that the neck doesn't move between taps.
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: 54 },
  words: { flex: 1 },
});

/** Names the highlighted note and its finger, beside the melody's buttons. */
export default function Readout({ instrument, melody }) {
  const { t, format } = useTexts();
  const { id, current, notes, step, isBundled, isPlaying } = melody;
  const hasMelody = id !== NO_MELODY;

  return (
    <View style={styles.row}>
      <View aria-live={isPlaying ? 'off' : 'polite'} style={styles.words}>
        {current ? (
          <>
            <Label variant="heading">
              {[current.spelling, current.otherSpelling]
                .filter(Boolean)
                .map((spelling) => format.note(spelling))
                .join(' / ')}
              {hasMelody && (
                <Label variant="caption" color="secondaryText">
                  {'  '}
                  {t('fingerboard.step', {
                    number: step + 1,
                    total: notes.length,
                  })}
                </Label>
              )}
            </Label>
            <Label variant="caption">
              {describePlace(current, instrument, t, format.language)}
            </Label>
          </>
        ) : (
          <Label color="secondaryText">
            {t(hasMelody ? 'fingerboard.tapInTurn' : 'fingerboard.tapOne')}
          </Label>
        )}
      </View>
      {hasMelody && (
        <>
          <Button
            iconOnly
            icon={isBundled ? 'play-skip-back' : 'trash-outline'}
            label={t(isBundled ? 'fingerboard.restart' : 'fingerboard.clear')}
            disabled={!current}
            onPress={melody.reset}
          />
          <Button
            iconOnly
            icon={isPlaying ? 'stop' : 'play'}
            label={t(isPlaying ? 'common.stop' : 'fingerboard.listen')}
            disabled={!current}
            onPress={isPlaying ? melody.stop : melody.play}
          />
        </>
      )}
    </View>
  );
}
