import { useQueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '@/api/errors';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { playHaptic } from '@/services/haptics';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

type ToastTone = 'success' | 'error';
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS: Record<ToastTone, number> = { success: 3000, error: 6000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Shows toasts, including the error of every mutation without `meta.isErrorInline`. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    playHaptic(tone);
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (event.mutation.meta?.isErrorInline || isCancel(event.action.error)) return;
        showToast(describeError(event.action.error), 'error');
      }),
    [queryClient, showToast],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: top + spacing.sm }]}>
          <Animated.View role="status" entering={FadeInUp} style={styles.toast}>
            <Icon
              name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
              size={20}
              color="inverseOnSurface"
            />
            <Text variant="control" color="inverseOnSurface" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
