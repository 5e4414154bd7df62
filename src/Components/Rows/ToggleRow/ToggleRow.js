import { Switch } from 'react-native';

import { useTheme } from '../../../Theme';
import { LIGHT } from '../../../Theme/themes';
import TextRow from '../TextRow';

/** A setting that is on or off. */
export default function ToggleRow({
  label,
  detail,
  value,
  disabled,
  onChange,
}) {
  const { colors } = useTheme();
  return (
    <TextRow label={label} detail={detail}>
      <Switch
        // A phone's switch ignores `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={detail}
        disabled={disabled}
        hitSlop={12}
        thumbColor={LIGHT.colors.surface}
        activeThumbColor={LIGHT.colors.surface}
        trackColor={{ false: colors.muted, true: colors.accent }}
        value={value}
        onValueChange={onChange}
      />
    </TextRow>
  );
}
