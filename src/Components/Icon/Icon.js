import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';

import { useInks } from '../../Theme';

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', userSelect: 'none' },
});

/**
 * An Ionicon, as one `Text`; the library's own component is three deep. Screen
 * readers skip it, so its meaning must be in a label too.
 * @param {string} [props.color] The name of a theme colour.
 */
export default function Icon({ name, size = 22, color = 'accent' }) {
  const inks = useInks();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, inks[color], { fontSize: size }]}
    >
      {String.fromCharCode(GLYPHS[name])}
    </Text>
  );
}
