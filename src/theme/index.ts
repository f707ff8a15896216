export type { ColorName } from './colors';
export { fonts } from './fonts';
export { MIN_TOUCH_SIZE, radii, shadows, spacing } from './metrics';
export { getSelectionColors } from './selectionColors';
export { type AppTheme, createThemedStyles, darkTheme, lightTheme, useAppTheme } from './theme';
export { textStyles, type TextVariant } from './typography';
