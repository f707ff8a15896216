import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useAppTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useAppTheme().colors[color]} />;
}
