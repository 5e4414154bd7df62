import { StyleSheet, View } from 'react-native';

import { GUTTER, themedStyles } from '../../../Theme';

const useStyles = themedStyles((colors) => ({
  line: {
    backgroundColor: colors.separator,
    height: StyleSheet.hairlineWidth,
    marginLeft: GUTTER,
  },
}));

/** The line between two rows. */
export default function Separator() {
  return <View style={useStyles().line} />;
}
