import { StyleSheet, View } from 'react-native';

import { truncateCharacters } from '@/lib/text';
import { fonts, radii } from '@/theme';
import { AVATAR_COLORS, AVATAR_INITIAL_COLOR } from '@/theme/colors';

import { Text } from './Text';

interface InitialAvatarProps {
  name: string;
  colorIndex: number;
  size: number;
}

export function InitialAvatar({ name, colorIndex, size }: InitialAvatarProps) {
  const backgroundColor = AVATAR_COLORS[colorIndex % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.46, lineHeight: size * 0.6, marginTop: size * 0.1 }]}
      >
        {truncateCharacters(name.trim(), 1).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  initial: { fontFamily: fonts.serifMedium, color: AVATAR_INITIAL_COLOR },
});
