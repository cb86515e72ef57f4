import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './components/CrashBoundary.jsx';
import { RuntimeContext } from './data/runtimeHooks.js';
import { UnreadableStorageScreen } from './screens/UnreadableStorageScreen.jsx';
import { colors } from './theme/index.js';

/** Hands the runtime to the screens, once what it saved has been read back. */
export function AppProviders({ runtime, children }) {
  const [storage, setStorage] = useState('reading');
  const { report } = runtime.devices.crashReports;

  useEffect(() => {
    runtime.ready.then(
      () => setStorage('read'),
      error => {
        report(error);
        setStorage('unreadable');
      },
    );
  }, [runtime, report]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <CrashBoundary onCrash={report}>
              {storage === 'read' && children}
              {storage === 'unreadable' && <UnreadableStorageScreen />}
            </CrashBoundary>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.night },
});
