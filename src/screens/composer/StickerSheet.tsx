import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sticker } from '@/api/generated/types.gen';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Touchable } from '@/components/Touchable';
import { StickerImage } from '@/features/stationery/StickerImage';
import { spacing } from '@/theme';

export function StickerSheet({ onSelect, onClose }: { onSelect(sticker: Sticker): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('composer.stickerTitle')} onClose={onClose}>
      <View style={styles.grid}>
        {Object.values(Sticker).map((sticker) => (
          <Touchable
            key={sticker}
            aria-label={t(`stationery.stickers.${sticker}`)}
            onPress={() => {
              onClose();
              onSelect(sticker);
            }}
            style={styles.cell}
          >
            <StickerImage sticker={sticker} size={60} />
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', alignItems: 'center', paddingVertical: spacing.sm },
});
