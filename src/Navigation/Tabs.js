import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  COVERED_TAB,
  DETACHES_COVERED_SCREENS,
} from '../Device/coveredScreens';
import FingerboardStack from './FingerboardStack';
import PracticeStack from './PracticeStack';
import ProgressStack from './ProgressStack';
import SettingsStack from './SettingsStack';
import TabBar from './TabBar';
import TunerStack from './TunerStack';

const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };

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
const tabBar = (props) => <TabBar {...props} />;

/** The five tabs. */
export default function Tabs() {
  return (
    <Tab.Navigator
      detachInactiveScreens={DETACHES_COVERED_SCREENS}
      screenLayout={asScene}
      screenOptions={NO_HEADER}
      tabBar={tabBar}
    >
      <Tab.Screen name="PracticeTab" component={PracticeStack} />
      <Tab.Screen name="TunerTab" component={TunerStack} />
      <Tab.Screen name="FingerboardTab" component={FingerboardStack} />
      <Tab.Screen name="ProgressTab" component={ProgressStack} />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}
