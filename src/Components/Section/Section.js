import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../Theme';
import Label from '../Label';

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { paddingHorizontal: GUTTER, textTransform: 'uppercase' },
  note: { paddingHorizontal: GUTTER },
});

/** Content between the small heading and the small print of a grouped list. */
export default function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Label
          role="heading"
          aria-level={2}
          variant="caption"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </Label>
      )}
      {children}
      {Boolean(note) && (
        <Label variant="caption" color="secondaryText" style={styles.note}>
          {note}
        </Label>
      )}
    </View>
  );
}
