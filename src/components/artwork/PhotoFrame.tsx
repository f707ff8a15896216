import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { lightTheme, spacing } from '@/theme';

interface PhotoFrameProps {
  children: ReactNode;
  caption?: string;
  tiltDegrees?: number;
  style?: StyleProp<ViewStyle>;
}

/** The white border of a printed photo, in both themes. */
export function PhotoFrame({ children, caption, tiltDegrees = 0, style }: PhotoFrameProps) {
  return (
    <View style={[styles.frame, { transform: [{ rotate: `${tiltDegrees}deg` }] }, style]}>
      {children}
      {caption ? (
        <Text variant="script" align="center" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 6, backgroundColor: '#FFFFFF', boxShadow: '0 1px 5px rgba(60, 40, 20, 0.28)' },
  caption: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    fontSize: 21,
    lineHeight: 26,
    color: lightTheme.colors.primary,
  },
});
