import { View } from 'react-native';

import { themedStyles } from '../../Theme';

const useStyles = themedStyles((colors) => ({
  track: {
    backgroundColor: colors.fill,
    borderRadius: 4,
    height: 8,
    overflow: 'hidden',
  },
  done: { backgroundColor: colors.accent, height: '100%' },
}));

/** How far some long work has come. */
export default function ProgressBar({ label, percent }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
