import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Records the back handlers from now on. Returns a function that calls the newest one, as Android does. */
export function spyOnAndroidBack() {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  return () => act(() => void addListener.mock.lastCall[1]());
}
