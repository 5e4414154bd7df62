import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../../Theme';
import Icon from '../../Icon';
import Label from '../../Label';

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  names: { flex: 1, gap: 2, paddingVertical: 6 },
  value: { maxWidth: '55%', textAlign: 'right' },
});

/**
 * A label and its value: the layout that every other row builds on.
 * @param {string} [props.detail] Small print under the label.
 * @param {React.ReactNode} [props.children] What stands at the end.
 */
export default function TextRow({
  label,
  detail,
  value,
  icon,
  color,
  valueColor = 'secondaryText',
  children,
  ...rest
}) {
  return (
    <View style={styles.row} {...rest}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.names}>
        <Label color={color}>{label}</Label>
        {Boolean(detail) && (
          <Label variant="caption" color="secondaryText">
            {detail}
          </Label>
        )}
      </View>
      {value !== undefined && (
        <Label color={valueColor} style={styles.value}>
          {value}
        </Label>
      )}
      {children}
    </View>
  );
}
