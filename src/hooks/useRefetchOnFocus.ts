import { useFocusEffect } from 'expo-router';

import { useStableCallback } from './useStableCallback';

/** Calls `refetch` whenever the screen comes into view, for data that changes under another query tag. */
export function useRefetchOnFocus(refetch: () => Promise<unknown>): void {
  useFocusEffect(useStableCallback(() => void refetch()));
}
