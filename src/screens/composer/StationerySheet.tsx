import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Paper, Stamp } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { updateDraft } from '@/features/drafts/draftThunks';
import { useDraftField } from '@/features/drafts/hooks';
import { PaperSurface } from '@/features/stationery/PaperSurface';
import { StampImage } from '@/features/stationery/StampImage';
import { useAppDispatch } from '@/hooks/useAppStore';
import { createThemedStyles, radii, spacing } from '@/theme';

const SAMPLE_WIDTH = 46;

export function StationerySheet({ draftId, onClose }: { draftId: string; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedStamp = useDraftField(draftId, 'stamp');
  const selectedPaper = useDraftField(draftId, 'paper');

  return (
    <BottomSheet
      title={t('composer.stationery.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <OptionGrid title={t('composer.stationery.stamp')}>
        {Object.values(Stamp).map((stamp) => (
          <Option
            key={stamp}
            label={t(`stationery.stamps.${stamp}`)}
            isSelected={stamp === selectedStamp}
            onPress={() => dispatch(updateDraft(draftId, { stamp }))}
          >
            <StampImage stamp={stamp} width={SAMPLE_WIDTH} />
          </Option>
        ))}
      </OptionGrid>
      <OptionGrid title={t('composer.stationery.paper')}>
        {Object.values(Paper).map((paper) => (
          <Option
            key={paper}
            label={t(`stationery.papers.${paper}`)}
            isSelected={paper === selectedPaper}
            onPress={() => dispatch(updateDraft(draftId, { paper }))}
          >
            <PaperSurface paper={paper} style={styles.paper} />
          </Option>
        ))}
      </OptionGrid>
    </BottomSheet>
  );
}

function OptionGrid({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <>
      <Text role="heading" variant="overline" color="onSurfaceVariant">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {children}
      </View>
    </>
  );
}

interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function Option({ label, isSelected, onPress, children }: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {children}
      <Text
        variant="tabLabel"
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: {
    width: '20%',
    minWidth: 68,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  paper: { width: SAMPLE_WIDTH, height: 60 },
}));
