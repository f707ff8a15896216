import { Platform } from 'react-native';

import type { AppTheme } from './theme';

/** Returns the caret and selection props of a text input. */
export function getSelectionColors({ colors }: AppTheme) {
  return {
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS draws the caret in this colour and the selection in a tint of it. Android paints it opaque behind the text.
    selectionColor: Platform.OS === 'ios' ? colors.primary : colors.primaryMuted,
  };
}
