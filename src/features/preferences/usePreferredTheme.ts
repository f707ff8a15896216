import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { type AppTheme, darkTheme, lightTheme } from '@/theme';

import { selectPreferences } from './preferencesSlice';

export function usePreferredTheme(): AppTheme {
  const systemScheme = useColorScheme();
  const { appearance } = useAppSelector(selectPreferences);
  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
}
