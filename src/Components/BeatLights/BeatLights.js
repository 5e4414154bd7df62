import { View } from 'react-native';

import { themedStyles } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'flex-end',
  },
  light: {
    backgroundColor: colors.separator,
    borderRadius: 11,
    flexShrink: 1,
    height: 10,
    width: 34,
  },
  lit: { backgroundColor: colors.accent, height: 22 },
}));

/** One light for each beat of the bar, large enough to see while reading. */
export default function BeatLights({ total, beat = null, style }) {
  const { t } = useTexts();
  const styles = useStyles();
  const spoken = beat !== null && {
    accessible: true,
    role: 'img',
    'aria-label': t('session.beat', { number: beat + 1, total }),
  };
  return (
    <View style={[styles.bar, style]} {...spoken}>
      {Array.from({ length: total }, (_, each) => (
        <View key={each} style={[styles.light, each === beat && styles.lit]} />
      ))}
    </View>
  );
}
