import { StyleSheet, View } from 'react-native';

import Icon from '../../../../Components/Icon';
import Label from '../../../../Components/Label';
import { halfMinutes } from '../../../../Translations/describeRoutine';
import { useTexts } from '../../../../Translations/useTexts';

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  name: { flex: 1 },
});

/** One line of the Today card: its minutes to go, or that it is behind. */
export default function DayLine({ name, isMain, secondsLeft, isSkipped }) {
  const { t } = useTexts();
  const isOpen = secondsLeft > 0;
  const behind = isSkipped ? 'routine.isSkipped' : 'routine.isDone';
  return (
    <View accessible style={styles.line}>
      <Label
        variant={isMain ? 'heading' : 'body'}
        color={isOpen ? 'text' : 'secondaryText'}
        style={styles.name}
      >
        {name}
      </Label>
      {!isOpen && !isSkipped && <Icon name="checkmark" size={18} />}
      <Label color="secondaryText">
        {isOpen
          ? t('routine.minutes', { minutes: halfMinutes(secondsLeft) })
          : t(behind)}
      </Label>
    </View>
  );
}
