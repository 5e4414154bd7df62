import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../../Components/Icon';
import Label from '../../../../Components/Label';
import Touchable from '../../../../Components/Touchable';
import VerdictMark from '../../../../Components/VerdictMark';
import { IN_TIME_MS } from '../../../../Model/Scoring/verdict';
import { useBarOf } from '../../../../State/Session/useBarOf';
import { GUTTER } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import {
  describeFrequencies,
  describePlace,
  describeVerdict,
} from '../../utils/describeNote';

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
 * @param {boolean} [props.inFull] Adds its frequencies, and a small onset error.
 */
function NoteRow({ note, result, inFull, onPress }) {
  const { t, format } = useTexts();
  const verdict = describeVerdict(
    note,
    result,
    t,
    format,
    inFull ? undefined : IN_TIME_MS,
  );
  const bar = useBarOf(result.exercise, note);
  const place = describePlace({ ...note, bar }, result, t, format);
  return (
    <Touchable
      accessibilityHint={t('result.note.playHint')}
      style={styles.row}
      onPress={() => onPress(note)}
    >
      <VerdictMark verdict={note.verdict} />
      <View style={styles.words}>
        <Label>{`${format.note(note.spelling)} · ${verdict}`}</Label>
        <Label variant="caption" color="secondaryText">
          {inFull
            ? `${place}\n${describeFrequencies(note, result, t, format)}`
            : place}
        </Label>
      </View>
      {inFull && <Icon name="volume-medium-outline" />}
    </Touchable>
  );
}

export default memo(NoteRow);
