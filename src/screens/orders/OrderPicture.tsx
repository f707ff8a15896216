import { View } from 'react-native';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Envelope } from '@/components/artwork/Envelope';
import { Icon } from '@/components/Icon';
import { MediaImage } from '@/features/media/MediaImage';
import { ORDER_ICONS } from '@/features/payments/paymentStatus';
import { createThemedStyles, radii } from '@/theme';

export function OrderPicture({ order, size }: { order: OrderDetail; size: number }) {
  const styles = useStyles();
  const frameStyle = [styles.frame, { width: size, height: size }];
  if (order.gift) return <MediaImage mediaKey={order.gift.imageMediaKey} variant="thumbnail" style={frameStyle} />;
  if (order.kind === 'physical') {
    return (
      <View style={frameStyle}>
        <Envelope width={size * 0.74} />
      </View>
    );
  }
  return (
    <View style={[frameStyle, styles.redEnvelope]}>
      <Icon name={ORDER_ICONS.envelope} size={size * 0.46} color="tertiary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
  },
  redEnvelope: { backgroundColor: colors.tertiaryContainer },
}));
