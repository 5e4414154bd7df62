import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { useTheme } from '../../Theme';

/**
 * An Ionicon. Screen readers skip it, so its meaning must be in a label too.
 * @param {string} [props.color] The name of a theme colour.
 */
export default function Icon({ name, size = 22, color = 'accent' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
