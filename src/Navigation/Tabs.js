import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../Components/Icon';
import {
  COVERED_TAB,
  DETACHES_COVERED_SCREENS,
} from '../Device/coveredScreens';
import { useTheme } from '../Theme';
import FingerboardStack from './FingerboardStack';
import PracticeStack from './PracticeStack';
import ProgressStack from './ProgressStack';
import SettingsStack from './SettingsStack';
import { tabBarFor } from './tabBarFor';
import TunerStack from './TunerStack';
import { useBars } from './useBars';

const Tab = createBottomTabNavigator();

// Long labels need the tab's whole width, and accents its whole height.
const LABEL_BELOW = { lineHeight: 14, marginHorizontal: -5, maxWidth: '120%' };
const LABEL_BESIDE = { fontSize: 12, marginEnd: 0, marginStart: 4 };

const TABS = [
  { name: 'PracticeTab', icon: 'musical-notes', stack: PracticeStack },
  { name: 'TunerTab', icon: 'speedometer', stack: TunerStack },
  { name: 'FingerboardTab', icon: 'hand-left', stack: FingerboardStack },
  { name: 'ProgressTab', icon: 'stats-chart', stack: ProgressStack },
  { name: 'SettingsTab', icon: 'settings', stack: SettingsStack },
];

function tabIcon(name) {
  return ({ focused }) =>
    focused ? (
      <Icon name={name} size={24} />
    ) : (
      <Icon name={`${name}-outline`} size={24} color="secondaryText" />
    );
}

function Scene({ route, children }) {
  const isShown = useNavigationState(
    ({ routes, index }) => routes[index].key === route.key,
  );
  return (
    <View style={[StyleSheet.absoluteFill, !isShown && COVERED_TAB]}>
      {children}
    </View>
  );
}

const asScene = (props) => <Scene {...props} />;

/** The five tabs. */
export default function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { barHeight, isSlim } = useBars();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelPosition: isSlim ? 'beside-icon' : 'below-icon',
    tabBarLabelStyle: isSlim ? LABEL_BESIDE : LABEL_BELOW,
    tabBarStyle: { height: barHeight + insets.bottom },
  };
  return (
    <Tab.Navigator
      detachInactiveScreens={DETACHES_COVERED_SCREENS}
      screenLayout={asScene}
      screenOptions={screenOptions}
      tabBar={tabBarFor(screenOptions)}
    >
      {TABS.map(({ name, icon, stack }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={stack}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: tabIcon(icon),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
