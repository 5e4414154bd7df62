import { StyleSheet, View } from 'react-native';

import Card from '../../../../Components/Card';
import Icon from '../../../../Components/Icon';
import Label from '../../../../Components/Label';

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: 6, padding: 12 },
  words: { gap: 2 },
});

/** One way to practise; two stand side by side. */
export default function ModeCard({ icon, title, about, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <Icon name={icon} size={26} />
      <View style={styles.words}>
        <Label bold>{title}</Label>
        <Label variant="caption" color="secondaryText">
          {about}
        </Label>
      </View>
    </Card>
  );
}
