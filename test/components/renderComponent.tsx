import {render} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ConfirmProvider, ToastProvider} from '../../src/components';
import {AppThemeProvider} from '../../src/theme';

function Providers({children}: {children: ReactNode}) {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider appearance="light">
        <ConfirmProvider>
          <ToastProvider>{children}</ToastProvider>
        </ConfirmProvider>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}

export function renderComponent(element: ReactElement) {
  return render(element, {wrapper: Providers});
}
