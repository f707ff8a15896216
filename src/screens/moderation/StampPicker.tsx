import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stamp } from '@/api/generated/types.gen';
import { Touchable } from '@/components/Touchable';
import { StampImage } from '@/features/stationery/StampImage';
import { createThemedStyles, radii, spacing } from '@/theme';

export function StampPicker({ selectedStamp, onSelect }: { selectedStamp: Stamp; onSelect(stamp: Stamp): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {Object.values(Stamp).map((stamp) => (
        <Touchable
          key={stamp}
          role="radio"
          aria-label={t(`stationery.stamps.${stamp}`)}
          aria-checked={stamp === selectedStamp}
          onPress={() => onSelect(stamp)}
          style={[styles.option, stamp === selectedStamp && styles.selectedOption]}
        >
          <StampImage stamp={stamp} width={44} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.sm },
  option: {
    width: '20%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
