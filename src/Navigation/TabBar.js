import { memo, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../Components/Icon';
import Label from '../Components/Label';
import Touchable from '../Components/Touchable';
import { KEYBOARD_EVENTS, TAB_ROLE } from '../Device/barStyle';
import { themedStyles } from '../Theme';
import { useTexts } from '../Translations/useTexts';
import { useBars } from './useBars';

const EDGE = 4;
const ICONS = {
  PracticeTab: 'musical-notes',
  TunerTab: 'speedometer',
  FingerboardTab: 'hand-left',
  ProgressTab: 'stats-chart',
  SettingsTab: 'settings',
};

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.separator,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, justifyContent: 'center' },
  slimTab: { flexDirection: 'row', gap: 4 },
  // A long label needs its neighbours' margins, and an accent the line's height.
  label: {
    fontSize: 10,
    fontWeight: '500',
    lineHeight: 14,
    marginHorizontal: -5,
    maxWidth: '120%',
  },
  slimLabel: { flexShrink: 1, fontSize: 12 },
}));

function useIsKeyboardShown() {
  const [isShown, setIsShown] = useState(false);
  useEffect(function followKeyboard() {
    const listeners = [
      Keyboard.addListener(KEYBOARD_EVENTS.show, () => setIsShown(true)),
      Keyboard.addListener(KEYBOARD_EVENTS.hide, () => setIsShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isShown;
}

const Tab = memo(function Tab({ navigation, target, name, isShown, isSlim }) {
  const { t } = useTexts();
  const styles = useStyles();
  const color = isShown ? 'accent' : 'secondaryText';
  const label = t(`common.tabs.${name}`);

  // On this event, the stack of the shown tab goes back to its first screen.
  function press() {
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isShown) {
      navigation.navigate(name);
    }
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isShown}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.tab, isSlim && styles.slimTab]}
      onPress={press}
    >
      <Icon
        name={isShown ? ICONS[name] : `${ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Label
        allowFontScaling={false}
        numberOfLines={1}
        color={color}
        style={isSlim ? styles.slimLabel : styles.label}
      >
        {label}
      </Label>
    </Touchable>
  );
});

/**
 * The bar of tabs, which makes way for the keyboard. React Navigation's own draws
 * each icon twice, measures itself, and is drawn again at every navigation.
 */
export default function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const { barHeight, isSlim } = useBars();
  const size = {
    height: barHeight + bottom,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right, EDGE),
  };
  return (
    !useIsKeyboardShown() && (
      <View role="tablist" style={[styles.bar, size]}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            navigation={navigation}
            target={key}
            name={name}
            isShown={index === state.index}
            isSlim={isSlim}
          />
        ))}
      </View>
    )
  );
}
