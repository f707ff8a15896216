import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { createThemedStyles, radii, spacing } from '@/theme';

const ENTER_DURATION_MS = 240;

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Takes all available height and does not scroll, for content that holds a list of its own. */
  isFullHeight?: boolean;
}

/** A sheet that is open while it is mounted. It covers every screen, so close it before navigating. */
export function BottomSheet({ title, onClose, children, footer, isFullHeight }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(spacing.lg);
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
  const maxHeight = availableHeight - top - spacing.gutter;

  // React Native's Keyboard.dismiss() does not know the rich-text editor.
  useEffect(() => void KeyboardController.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(ENTER_DURATION_MS)}
          style={styles.area}
          onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
        >
          <Modal visible onDismiss={onClose} overlayAccessibilityLabel={t('common.dismiss')} style={styles.modal}>
            <Animated.View
              role="dialog"
              aria-modal
              aria-label={title}
              entering={SlideInDown.duration(ENTER_DURATION_MS)}
              style={[styles.sheet, { maxHeight, paddingBottom }, isFullHeight && { height: maxHeight }]}
            >
              <View style={styles.header}>
                <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              {isFullHeight ? (
                <View style={[styles.content, styles.area]}>{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </Modal>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { gap: spacing.xs, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
}));
