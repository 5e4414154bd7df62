import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../Theme';
import { describeExercise } from '../../Translations/describeExercise';
import { useTexts } from '../../Translations/useTexts';
import AccuracyRing from '../AccuracyRing';
import Label from '../Label';
import Touchable from '../Touchable';

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 1 },
});

const NAMED_DAYS = ['today', 'yesterday'];

function whenOf({ startedAt, day }, today, t, format) {
  const name = NAMED_DAYS[today - day];
  return name
    ? t(`progress.when.${name}`, { time: format.time(startedAt) })
    : format.dateTime(startedAt);
}

/**
 * A finished session's score, exercise and time. Other props go to its button.
 * @param {number} props.today The local day.
 */
export default function SessionRow({
  session,
  today,
  style,
  children,
  ...rest
}) {
  const { t, format } = useTexts();
  const { title, detail } = describeExercise(
    session.exercise,
    t,
    format.language,
  );
  const when = [
    whenOf(session, today, t, format),
    session.state === 'aborted' &&
      t('result.stopped', { count: session.noteCount }),
  ];
  return (
    <Touchable
      accessibilityHint={t('progress.openHint')}
      style={[styles.row, style]}
      {...rest}
    >
      <AccuracyRing percent={session.accuracyPct} size={52} />
      <View style={styles.words}>
        <Label numberOfLines={2}>{title}</Label>
        <Label variant="caption" color="secondaryText">
          {detail}
        </Label>
        <Label variant="caption" color="secondaryText">
          {when.filter(Boolean).join(' · ')}
        </Label>
      </View>
      {children}
    </Touchable>
  );
}
