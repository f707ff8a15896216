import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Returns true while the app is in the foreground. */
export function useIsAppFocused(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
