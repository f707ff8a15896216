import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { STICKER_SVGS } from '@/api/generated/artwork';
import type { Sticker } from '@/api/generated/types.gen';

export function StickerImage({ sticker, size }: { sticker: Sticker; size: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`stationery.stickers.${sticker}`)}>
      <SvgXml xml={STICKER_SVGS[sticker]} width={size} height={size} />
    </View>
  );
}
