import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ConfirmProvider, ToastProvider} from './src/components';
import {usePreferences} from './src/hooks';
import {useAppLifecycle} from './src/hooks/useAppLifecycle';
import {ErrorBoundary} from './src/navigation/ErrorBoundary';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Platform} from './src/platform';
import {PlatformContext} from './src/platform/PlatformContext';
import {createStore} from './src/store';
import {AppThemeProvider} from './src/theme';

/** Renders `children` once the stored session, language and appearance are known. */
function StoredStateGate({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const isRestored = useAppLifecycle();
  const {appearance} = usePreferences();
  return isRestored ? (
    <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>
  ) : null;
}

export default function App({platform}: {platform: Platform}): ReactElement {
  const [store] = useState(() => createStore(platform));
  return (
    <GestureHandlerRootView style={styles.root}>
      <PlatformContext value={platform}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StoredStateGate>
                <ErrorBoundary crashReporter={platform.crashReporter}>
                  <ConfirmProvider>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </ConfirmProvider>
                </ErrorBoundary>
              </StoredStateGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
