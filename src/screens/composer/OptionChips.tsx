import { ScrollView, StyleSheet } from 'react-native';

import { GoodsChips } from '@/features/goods/GoodsChips';
import { spacing } from '@/theme';

import { ArrangeChip } from './ArrangeChip';
import { RedEnvelopeChip } from './RedEnvelopeChip';
import { ScheduleChip } from './ScheduleChip';
import { StationeryChip } from './StationeryChip';
import { TriggerChip } from './TriggerChip';

/** The options of a letter. Each chip owns its sheet. */
export function OptionChips({ draftId }: { draftId: string }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.chips}
    >
      <TriggerChip draftId={draftId} />
      <ScheduleChip draftId={draftId} />
      <RedEnvelopeChip draftId={draftId} />
      <GoodsChips draftId={draftId} />
      <StationeryChip draftId={draftId} />
      <ArrangeChip draftId={draftId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter } });
