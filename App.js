import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Toast from './src/Components/Toast';
import RootStack from './src/Navigation/RootStack';
import Failure, { FailureBoundary } from './src/Screens/Failure';
import { launch } from './src/State/launch';
import StateProvider from './src/State/StateProvider';

const styles = StyleSheet.create({ root: { flex: 1 } });

/** Opens the player's data, then shows the app or why it can't be opened. */
export default function App() {
  const [{ stored, error }, setOutcome] = useState({});

  function open() {
    launch().then(
      (opened) => setOutcome({ stored: opened }),
      (failure) => setOutcome({ error: failure }),
    );
  }
  useEffect(open, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {error && <Failure error={error} onRetry={open} />}
        {stored && (
          <StateProvider {...stored}>
            <FailureBoundary>
              <RootStack />
            </FailureBoundary>
            <Toast />
          </StateProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
