import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PICKER_IS_WHEEL, UNSEEN_OPACITY } from '../../../Device/pickerStyle';
import { themedStyles } from '../../../Theme';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import TextRow from '../TextRow';

const useStyles = themedStyles((colors) => ({
  // The system's menu opens from an invisible control that covers the row.
  cover: {
    ...StyleSheet.absoluteFill,
    height: '100%',
    opacity: UNSEEN_OPACITY,
  },
  wheelItem: { color: colors.text },
  focused: { backgroundColor: colors.fill },
}));

/**
 * One choice out of many, made with the system's picker.
 * @param {{value, label, disabled?}[]} props.options
 * @param {string} [props.detail] Small print, such as why a choice is disabled.
 */
export default function PickerRow({ label, detail, options, value, onChange }) {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  // A wheel has no way to grey an item out.
  const offered = options.filter(
    (option) => !(PICKER_IS_WHEEL && option.disabled),
  );
  const chosen = options.find((option) => option.value === value);

  // Android also reports the current choice tapped again, and -1 for none.
  function choose(_, index) {
    if (offered[index] && offered[index] !== chosen) {
      onChange(offered[index].value);
    }
  }

  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: String(value),
    onValueChange: choose,
    children: offered.map((option) => (
      <Picker.Item
        key={String(option.value)}
        enabled={!option.disabled}
        label={option.label}
        value={String(option.value)}
      />
    )),
  };
  const row = (
    <TextRow
      aria-hidden={!PICKER_IS_WHEEL}
      label={label}
      detail={detail}
      value={chosen?.label}
      valueColor="accent"
    >
      <Icon name="chevron-expand" size={18} />
    </TextRow>
  );

  if (PICKER_IS_WHEEL) {
    return (
      <View>
        <Touchable
          aria-expanded={isActive}
          onPress={() => setIsActive(!isActive)}
        >
          {row}
        </Touchable>
        {isActive && <Picker {...pickerProps} itemStyle={styles.wheelItem} />}
      </View>
    );
  }
  return (
    <View style={isActive && styles.focused}>
      {row}
      <Picker
        {...pickerProps}
        prompt={label}
        style={styles.cover}
        onFocus={() => setIsActive(true)}
        onBlur={() => setIsActive(false)}
      />
    </View>
  );
}
