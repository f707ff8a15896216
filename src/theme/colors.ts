export const lightColors = {
  background: '#FAF7F0',
  surface: '#FFFDF8',
  surfaceVariant: '#F1EADC',
  onSurface: '#1C222B',
  onSurfaceVariant: '#59616C',
  outline: '#8A8F96',
  outlineVariant: '#E0D9CA',
  primary: '#234A70',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4ECF4',
  primaryMuted: '#C6D6E6',
  tertiary: '#AE342B',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#F8E7E2',
  error: '#AE342B',
  success: '#3A6B45',
  gold: '#A87B1E',
  inverseSurface: '#1C222B',
  inverseOnSurface: '#FAF7F0',
  backdrop: 'rgba(20, 24, 30, 0.5)',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#14181E',
  surface: '#1C2129',
  surfaceVariant: '#262C36',
  onSurface: '#ECE7DC',
  onSurfaceVariant: '#A3AAB4',
  outline: '#737B87',
  outlineVariant: '#323945',
  primary: '#9FC2E6',
  onPrimary: '#10233A',
  primaryContainer: '#22344A',
  primaryMuted: '#34506F',
  tertiary: '#EE8B7F',
  onTertiary: '#3D1411',
  tertiaryContainer: '#3D2422',
  error: '#EE8B7F',
  success: '#93C79E',
  gold: '#E2B13C',
  inverseSurface: '#ECE7DC',
  inverseOnSurface: '#14181E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Backgrounds for a white initial, indexed by `avatarColorIndex`. */
export const AVATAR_COLORS = ['#234A70', '#AB4E59', '#46704D', '#8A5A2B', '#6B4C8A', '#2F6F73'];
export const AVATAR_INITIAL_COLOR = '#FFFFFF';
