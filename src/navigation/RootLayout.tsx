import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { FeedbackProviders } from '@/components/feedback/FeedbackProviders';
import { usePreferredTheme } from '@/features/preferences/usePreferredTheme';
import { selectIsSessionRestored } from '@/features/session/sessionSlice';
import { useAppSelector } from '@/hooks/useAppStore';
import { FONT_ASSETS } from '@/theme/fonts';

export function RootLayout() {
  const theme = usePreferredTheme();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = useAppSelector(selectIsSessionRestored) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  const baseTheme = theme.dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } }}>
      <FeedbackProviders theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        </Stack>
      </FeedbackProviders>
    </ThemeProvider>
  );
}
