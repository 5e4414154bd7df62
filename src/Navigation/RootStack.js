import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';

import TapShield, { shieldTaps } from '../Components/TapShield';
import { DETACHES_COVERED_SCREENS } from '../Device/coveredScreens';
import AudioDelay from '../Screens/AudioDelay';
import Help from '../Screens/Help';
import Metronome from '../Screens/Metronome';
import MicrophoneReason from '../Screens/MicrophoneReason';
import Onboarding from '../Screens/Onboarding';
import Path from '../Screens/Path';
import Paywall from '../Screens/Paywall';
import Privacy from '../Screens/Privacy';
import Routine from '../Screens/Routine';
import Session from '../Screens/Session';
import SessionResult from '../Screens/SessionResult';
import { useSetting } from '../State/settings';
import { useTheme } from '../Theme';
import { afterTap } from './afterTap';
import Tabs from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const NO_HEADER = { headerShown: false };
// A swipe with the bow hand must not end a session.
const FULL_SCREEN = { ...NO_HEADER, gestureEnabled: false };

const systemFont = (fontWeight) => ({ fontFamily: 'System', fontWeight });
const FONTS = {
  regular: systemFont('400'),
  medium: systemFont('500'),
  bold: systemFont('600'),
  heavy: systemFont('700'),
};

function navigationTheme({ dark, colors }) {
  return {
    dark,
    fonts: FONTS,
    colors: {
      background: colors.background,
      border: colors.separator,
      card: colors.surface,
      notification: colors.off,
      primary: colors.accent,
      text: colors.text,
    },
  };
}

/** Onboarding or the tabs, and the screens that cover the tab bar. */
export default function RootStack() {
  const theme = useTheme();
  const isOnboarded = useSetting('onboarded');
  const screenOptions = useStackOptions();
  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      onStateChange={shieldTaps}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        detachInactiveScreens={DETACHES_COVERED_SCREENS}
        screenLayout={afterTap}
        screenOptions={screenOptions}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} options={NO_HEADER} />
            <Stack.Screen
              name="Session"
              getComponent={() => Session}
              options={FULL_SCREEN}
            />
            <Stack.Screen
              name="Routine"
              getComponent={() => Routine}
              options={FULL_SCREEN}
            />
            <Stack.Screen name="Path" getComponent={() => Path} />
            <Stack.Screen
              name="SessionResult"
              getComponent={() => SessionResult}
            />
            <Stack.Screen name="Help" getComponent={() => Help} />
            <Stack.Screen name="Metronome" getComponent={() => Metronome} />
            <Stack.Screen name="Paywall" getComponent={() => Paywall} />
            <Stack.Screen name="Privacy" getComponent={() => Privacy} />
            <Stack.Screen name="AudioDelay" getComponent={() => AudioDelay} />
          </>
        ) : (
          <>
            <Stack.Screen
              name="Onboarding"
              getComponent={() => Onboarding}
              options={NO_HEADER}
            />
            <Stack.Screen
              name="MicrophoneReason"
              getComponent={() => MicrophoneReason}
            />
          </>
        )}
      </Stack.Navigator>
      <TapShield />
    </NavigationContainer>
  );
}
