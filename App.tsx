import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Services } from './src/adapters/services';
import { ServicesContext } from './src/hooks/useServices';
import { PreferencesProvider } from './src/navigation/PreferencesProvider';
import { SessionGate } from './src/navigation/SessionGate';
import { createStore } from './src/store/createStore';
import { startApp } from './src/store/startApp';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PreferencesProvider>
                <SessionGate />
              </PreferencesProvider>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
