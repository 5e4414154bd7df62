import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Toast from './src/Components/Toast';
import RootStack from './src/Navigation/RootStack';
import Failure, { FailureBoundary } from './src/Screens/Failure';
import Repair from './src/Screens/Repair';
import { RepairContext } from './src/State/Backup/useOfferRepair';
import { launch } from './src/State/launch';
import StateProvider from './src/State/StateProvider';
import { isDamage } from './src/Storage/isDamage';
import { ThemeProvider } from './src/Theme';
import { TextsProvider } from './src/Translations/useTexts';

const styles = StyleSheet.create({ root: { flex: 1 } });

/** Opens the player's data, then shows the app or why it can't be opened. */
export default function App() {
  const [{ stored, error, isDamaged }, setOutcome] = useState({});

  function open() {
    launch().then(
      (opened) => setOutcome({ stored: opened }),
      (failure) =>
        setOutcome(
          isDamage(failure) ? { isDamaged: true } : { error: failure },
        ),
    );
  }
  useEffect(open, []);

  function openRepair() {
    const show = () => setOutcome({ isDamaged: true });
    setOutcome({});
    stored.close().then(show, show);
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider>
          <TextsProvider>
            {error && <Failure error={error} onRetry={open} />}
            {isDamaged && <Repair onLaunch={open} />}
            {stored && (
              <RepairContext value={openRepair}>
                <StateProvider {...stored}>
                  <FailureBoundary>
                    <RootStack />
                  </FailureBoundary>
                  <Toast />
                </StateProvider>
              </RepairContext>
            )}
          </TextsProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
