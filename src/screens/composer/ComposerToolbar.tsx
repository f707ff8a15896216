import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectDraft } from '@/features/drafts/draftsSlice';
import { useAppStore } from '@/hooks/useAppStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { createThemedStyles, spacing } from '@/theme';

import { FormatBar } from './FormatBar';
import { InsertTools } from './InsertTools';
import { OptionChips } from './OptionChips';
import { ToolButton } from './ToolButton';
import type { TextEditors } from './useTextEditors';

export function ComposerToolbar({ draftId, textEditors }: { draftId: string; textEditors: TextEditors }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const paddingBottom = useBottomPadding(spacing.sm);
  const [isFormatting, setIsFormatting] = useState(false);
  const { activeElementId, formatState, getEditor, registry } = textEditors;

  const getActiveEditor = () =>
    getEditor(activeElementId) ?? getEditor(selectDraft(store.getState(), draftId)?.content.elements.at(-1)?.id);

  const toggleFormatBar = () => {
    if (!isFormatting) getActiveEditor()?.focus();
    setIsFormatting(!isFormatting);
  };

  return (
    <View style={[styles.toolbar, { paddingBottom }]}>
      {isFormatting ? (
        <FormatBar formatState={formatState} getEditor={getActiveEditor} />
      ) : (
        <OptionChips draftId={draftId} />
      )}
      <View style={styles.tools}>
        <ToolButton
          icon="text-outline"
          label={t('composer.tools.style')}
          isExpanded={isFormatting}
          onPress={toggleFormatBar}
        />
        <InsertTools draftId={draftId} anchorId={activeElementId} onAdded={(id) => registry.activateEditor(id, null)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    gap: spacing.xs,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tools: { flexDirection: 'row', paddingHorizontal: spacing.md },
}));
