import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../../Components/Icon';
import Label from '../../../../Components/Label';
import Touchable from '../../../../Components/Touchable';
import VerdictMark from '../../../../Components/VerdictMark';
import { GUTTER } from '../../../../Theme';
import { useFormat } from '../../../../Translations/useFormat';
import { describeNote } from '../../utils/describeNote';

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
});

/**
 * One note of a result; a tap plays it.
 * @param {boolean} [props.inFull] Adds its frequencies and its timing.
 */
export default function NoteRow({ note, result, inFull, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = describeNote(note, result, t, format);
  const lines = [words.place, inFull && words.pitch, inFull && words.timing];
  return (
    <Touchable
      accessibilityHint={t('result.note.playHint')}
      style={styles.row}
      onPress={() => onPress(note)}
    >
      <VerdictMark verdict={note.verdict} />
      <View style={styles.words}>
        <Label>
          <Label bold>{format.note(note.spelling)}</Label> · {words.verdict}
        </Label>
        {lines.filter(Boolean).map((line) => (
          <Label key={line} variant="caption" color="secondaryText">
            {line}
          </Label>
        ))}
      </View>
      <Icon name="volume-medium-outline" />
    </Touchable>
  );
}
