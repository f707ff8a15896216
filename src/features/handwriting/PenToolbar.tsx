import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Chip } from '@/components/Chip';
import { Touchable } from '@/components/Touchable';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';
import { INK_COLORS } from '@/theme/ink';

import { type Pen, PEN_SIZES } from './strokes';

const COLOR_NAMES = ['black', 'blue', 'red', 'green', 'brown', 'purple'] as const;
const SIZE_NAMES = ['fine', 'medium', 'broad'] as const;
const SAMPLE_PATH = 'M4 18C7 7 11 7 13 14s6 7 11-5';
const SAMPLE_SCALE = 0.7;

interface PenToolbarProps {
  pen: Pen;
  canUndo: boolean;
  canClear: boolean;
  onChangePen(pen: Pen): void;
  onUndo(): void;
  onClear(): void;
}

export function PenToolbar({ pen, canUndo, canClear, onChangePen, onUndo, onClear }: PenToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const paddingBottom = useBottomPadding(spacing.md);
  return (
    <View style={[styles.toolbar, { paddingBottom }]}>
      <View role="radiogroup" aria-label={t('handwriting.color')} style={styles.row}>
        {COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`handwriting.colors.${name}`)}
            aria-checked={pen.color === INK_COLORS[name]}
            onPress={() => onChangePen({ ...pen, color: INK_COLORS[name] })}
            style={[styles.option, pen.color === INK_COLORS[name] && styles.selectedColor]}
          >
            <View style={[styles.swatch, { backgroundColor: INK_COLORS[name] }]} />
          </Touchable>
        ))}
      </View>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('handwriting.width')} style={styles.row}>
          {SIZE_NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`handwriting.widths.${name}`)}
              aria-checked={pen.size === PEN_SIZES[name]}
              onPress={() => onChangePen({ ...pen, size: PEN_SIZES[name] })}
              style={[styles.option, pen.size === PEN_SIZES[name] && styles.selectedSize]}
            >
              <Svg width={28} height={28} fill="none">
                <Path
                  d={SAMPLE_PATH}
                  stroke={colors.primary}
                  strokeWidth={PEN_SIZES[name] * SAMPLE_SCALE}
                  strokeLinecap="round"
                />
              </Svg>
            </Touchable>
          ))}
        </View>
        <View style={styles.actions}>
          <Chip icon="arrow-undo-outline" label={t('handwriting.undo')} isDisabled={!canUndo} onPress={onUndo} />
          <Chip icon="trash-outline" label={t('handwriting.clear')} isDisabled={!canClear} onPress={onClear} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
  toolbar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', gap: spacing.xs },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  selectedColor: { borderColor: colors.primary },
  selectedSize: { backgroundColor: colors.primaryContainer },
  swatch: { width: 32, height: 32, borderRadius: radii.full, borderWidth: dark ? 1 : 0, borderColor: colors.outline },
}));
