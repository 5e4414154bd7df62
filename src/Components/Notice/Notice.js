import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../Theme';
import Icon from '../Icon';
import Label from '../Label';

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 12,
    justifyContent: 'center',
    padding: GUTTER,
  },
  actions: { gap: 8, maxWidth: 320, width: '100%' },
});

/** An empty or failed state. Its children are the buttons that lead on. */
export default function Notice({ icon, title, message, children }) {
  return (
    <View style={styles.notice}>
      {icon && <Icon name={icon} size={48} />}
      <Label role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Label>
      {Boolean(message) && (
        <Label color="secondaryText" centered>
          {message}
        </Label>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
