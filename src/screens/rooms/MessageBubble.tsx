import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles } from '@/theme';

export function MessageBubble({ text, isOwn }: { text: string; isOwn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
      <Text variant="input" color={isOwn ? 'onPrimary' : 'onSurface'}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 11, borderRadius: 18 },
  ownBubble: { borderTopRightRadius: 6, backgroundColor: colors.primary },
  otherBubble: { borderTopLeftRadius: 6, backgroundColor: colors.surfaceVariant },
}));
