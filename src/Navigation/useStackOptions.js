import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TYPE, useTheme } from '../Theme';
import { useBars } from './useBars';

/** The header of every stack. A screen's title follows from its route name. */
export function useStackOptions() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { barHeight } = useBars();
  return ({ route }) => ({
    title: t(`common.screens.${route.name}`),
    // In a browser a card would otherwise grow with its content.
    cardStyle: { flex: 1 },
    headerBackAccessibilityLabel: t('common.back'),
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.accent,
    headerTitleAllowFontScaling: false,
    headerTitleStyle: {
      color: colors.text,
      fontSize: TYPE.heading.fontSize,
      fontWeight: TYPE.heading.fontWeight,
    },
    headerStyle: {
      borderBottomColor: colors.separator,
      borderBottomWidth: 1,
      height: barHeight + top,
    },
    headerShadowVisible: true,
  });
}
