import { View } from 'react-native';

import { INSTRUMENTS } from '../../../../Model/Instruments/instruments';
import { spellMidi } from '../../../../Model/Music/spelling';
import { themedStyles } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import Button from '../../../Button';
import Icon from '../../../Icon';
import Section from '../../../Section';

const useStyles = themedStyles((colors) => ({
  strings: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  string: { flexGrow: 1 },
  button: { minHeight: 52, paddingHorizontal: 4 },
  chosen: { backgroundColor: colors.accentFill },
  ticked: { borderColor: colors.inTune },
  // On the corner, so that a tick moves nothing.
  tick: {
    backgroundColor: colors.background,
    borderRadius: 11,
    pointerEvents: 'none',
    position: 'absolute',
    right: -4,
    top: -7,
  },
}));

/** A button for each open string, which plays its tone and shows its tick. */
export default function OpenStrings({
  instrument,
  ticks,
  chosen,
  note,
  onPick,
}) {
  const { t, format } = useTexts();
  const styles = useStyles();

  return (
    <Section title={t('tuner.openStrings')} note={note}>
      <View style={styles.strings}>
        {INSTRUMENTS[instrument].strings.map((midi, string) => {
          const name = format.note(spellMidi(midi));
          const isTicked = ticks[string];
          return (
            <View key={midi} style={styles.string}>
              <Button
                label={name}
                aria-label={isTicked ? t('tuner.ticked', { note: name }) : name}
                hint={t('tuner.stringHint')}
                style={[
                  styles.button,
                  string === chosen && styles.chosen,
                  isTicked && styles.ticked,
                ]}
                onPress={() => onPick(string)}
              />
              {isTicked && (
                <View style={styles.tick}>
                  <Icon name="checkmark-circle" color="inTune" size={22} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </Section>
  );
}
