import { StyleSheet, View } from 'react-native';

import Card from '../Card';
import Icon from '../Icon';
import Label from '../Label';

const styles = StyleSheet.create({
  head: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  action: { marginTop: 4 },
});

/**
 * Something that the app tells the player. Its child is the button that acts on it.
 * @param {boolean} [props.isAlert] Screen readers say the title at once.
 */
export default function AdviceCard({
  icon,
  color,
  title,
  message,
  isAlert,
  children,
}) {
  return (
    <Card>
      <View style={styles.head}>
        <Icon name={icon} color={color} />
        <Label
          {...(isAlert
            ? { role: 'alert' }
            : { role: 'heading', 'aria-level': 2 })}
          variant="heading"
          style={styles.title}
        >
          {title}
        </Label>
      </View>
      <Label color="secondaryText">{message}</Label>
      {Boolean(children) && <View style={styles.action}>{children}</View>}
    </Card>
  );
}
