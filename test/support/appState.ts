import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Notifies the listeners that are still subscribed to Jest's mock of AppState. */
export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}
