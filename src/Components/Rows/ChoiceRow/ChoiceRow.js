import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../../Theme';
import Label from '../../Label';
import Segments from '../../Segments';

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
});

/**
 * A few choices under their label. Other props go to `Segments`.
 * @param {string} [props.detail] Small print, such as why a choice is disabled.
 */
export default function ChoiceRow({ label, detail, ...rest }) {
  return (
    <View style={styles.row}>
      <Label>{label}</Label>
      <Segments label={label} {...rest} />
      {Boolean(detail) && (
        <Label variant="caption" color="secondaryText">
          {detail}
        </Label>
      )}
    </View>
  );
}
