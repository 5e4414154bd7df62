import { View } from 'react-native';

import { GUTTER, RADIUS, themedStyles } from '../../Theme';
import Touchable from '../Touchable';

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { gap: 8, padding: GUTTER },
}));

/**
 * A surface that groups content. With `onPress` it is one button.
 * @param {boolean} [props.flush] Lets the content reach the edges.
 */
export default function Card({ flush, style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, !flush && styles.padded, style]} {...rest} />
  );
}
