import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../Components/Button';
import Label from '../Components/Label';
import { TITLE_IS_CENTRED } from '../Device/barStyle';
import { GUTTER, themedStyles, TOUCH_TARGET } from '../Theme';
import { useTexts } from '../Translations/useTexts';
import { useBars } from './useBars';

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomColor: colors.separator,
    borderBottomWidth: 1,
    flexDirection: 'row',
  },
  title: { flex: 1 },
  button: { marginHorizontal: 4, paddingHorizontal: 0 },
  noButton: { width: TITLE_IS_CENTRED ? TOUCH_TARGET + 8 : GUTTER },
}));

/**
 * The bar above a screen. React Navigation's own measures its parts and is
 * drawn twice, and again on every covered screen at each navigation.
 */
function Header({ navigation, title, hasBack, hasHelp }) {
  const { t } = useTexts();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { barHeight } = useBars();
  const size = {
    height: barHeight + top,
    paddingLeft: left,
    paddingRight: right,
    paddingTop: top,
  };
  const noButton = <View style={styles.noButton} />;

  function button(icon, label, onPress) {
    return (
      <Button
        iconOnly
        kind="plain"
        icon={icon}
        label={t(label)}
        style={styles.button}
        onPress={onPress}
      />
    );
  }

  return (
    <View style={[styles.bar, size]}>
      {hasBack
        ? button('chevron-back', 'common.back', navigation.goBack)
        : noButton}
      <Label
        role="heading"
        aria-level={1}
        variant="heading"
        centered={TITLE_IS_CENTRED}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Label>
      {hasHelp
        ? button('help-circle-outline', 'common.screens.Help', () =>
            navigation.navigate('Help'),
          )
        : noButton}
    </View>
  );
}

export default memo(Header);
