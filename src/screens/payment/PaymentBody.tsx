import { ActivityIndicator, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Icon, type IconName } from '@/components/Icon';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Text } from '@/components/Text';
import { OrderReceipt } from '@/features/payments/OrderReceipt';
import { type ColorName, createThemedStyles, radii, spacing, useAppTheme } from '@/theme';

const TONES = {
  neutral: { fill: 'primaryContainer', content: 'primary' },
  success: { fill: 'success', content: 'background' },
  failure: { fill: 'tertiaryContainer', content: 'tertiary' },
} satisfies Record<string, Record<string, ColorName>>;

type PaymentTone = keyof typeof TONES;

interface PaymentBodyProps {
  order: OrderDetail;
  /** Null shows a spinner. */
  icon: IconName | null;
  tone: PaymentTone;
  title: string;
  message: string;
}

export function PaymentBody({ order, icon, tone, title, message }: PaymentBodyProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { fill, content } = TONES[tone];
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <View aria-live="polite" style={styles.status}>
        <Animated.View entering={ZoomIn} style={[styles.disc, { backgroundColor: colors[fill] }]}>
          {icon ? <Icon name={icon} size={36} color={content} /> : <ActivityIndicator color={colors[content]} />}
        </Animated.View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      <OrderReceipt order={order} />
    </ScrollBody>
  );
}

const useStyles = createThemedStyles(() => ({
  body: { justifyContent: 'center', gap: 24 },
  status: { alignItems: 'center', gap: spacing.sm },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
}));
