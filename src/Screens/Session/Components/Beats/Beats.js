import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';

import { beatState } from '../../../../State/Session/useSession';
import { themedStyles } from '../../../../Theme';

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
function Beats({ restingCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useRecoilValue(beatState);
  const total = now?.beatsInBar ?? restingCount;
  const spoken = now && {
    accessible: true,
    role: 'img',
    'aria-label': t('session.beat', { number: now.beat + 1, total }),
  };
  return (
    <View style={styles.bar} {...spoken}>
      {Array.from({ length: total }, (_, beat) => (
        <View
          key={beat}
          style={[styles.light, beat === now?.beat && styles.lit]}
        />
      ))}
    </View>
  );
}

export default memo(Beats);
