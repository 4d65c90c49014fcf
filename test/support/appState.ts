import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

/** Sends `appState` to the listeners of React Native's AppState mock that were not removed. */
export async function changeAppState(appState: AppStateStatus) {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      (_call, index) => results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(appState)));
}
