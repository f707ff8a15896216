import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that clears the home indicator, or `minimum` while the keyboard covers it. */
export function useBottomPadding(minimum: number): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? minimum : Math.max(bottom, minimum);
}
