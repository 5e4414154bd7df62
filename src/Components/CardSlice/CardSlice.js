import { View } from 'react-native';

import { RADIUS, themedStyles } from '../../Theme';
import Separator from '../Rows/Separator';

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));

/** One row's share of a card, for a list that draws only the rows in view. */
export default function CardSlice({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Separator />}
    </View>
  );
}
