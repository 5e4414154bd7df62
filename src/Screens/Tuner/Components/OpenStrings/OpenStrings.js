import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import Section from '../../../../Components/Section';
import { INSTRUMENTS } from '../../../../Model/Instruments/instruments';
import { spellMidi } from '../../../../Model/Music/spelling';
import { useSetting } from '../../../../State/settings';
import { useTonePlayer } from '../../../../State/Sound/useTonePlayer';
import { useFormat } from '../../../../Translations/useFormat';

// Time enough to put the phone down and bow the string against it.
const REFERENCE_TONE_MS = 3000;

const styles = StyleSheet.create({
  strings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  string: { flexGrow: 1, minHeight: 52, paddingHorizontal: 4 },
});

/** A button for each open string, which plays its tone. */
export default function OpenStrings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { strings } = INSTRUMENTS[useSetting('instrument')];
  const { playMidi, stop } = useTonePlayer();
  useFocusEffect(useCallback(() => stop, [stop]));

  return (
    <Section title={t('tuner.openStrings')}>
      <View style={styles.strings}>
        {strings.map((midi) => (
          <Button
            key={midi}
            label={format.note(spellMidi(midi))}
            hint={t('tuner.stringHint')}
            style={styles.string}
            onPress={() => playMidi(midi, { noteMs: REFERENCE_TONE_MS })}
          />
        ))}
      </View>
    </Section>
  );
}
