import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectDraft } from '@/features/drafts/draftsSlice';
import { type DraftElement, isSameGroup } from '@/features/drafts/elements';
import { useAppSelector } from '@/hooks/useAppStore';
import { spacing } from '@/theme';

import type { EditorRegistry } from '../useTextEditors';

import { AttachmentGroup } from './AttachmentGroup';
import { TextEditor } from './TextEditor';

const NO_ELEMENTS: DraftElement[] = [];

/** Compares all but the text, which each editor holds itself, so that a keystroke does not re-render the list. */
function isSameLayout(previous: DraftElement[], next: DraftElement[]): boolean {
  return (
    previous.length === next.length &&
    previous.every((element, index) =>
      element.kind === 'text' ? element.id === next[index]?.id : element === next[index],
    )
  );
}

function groupElements(elements: DraftElement[]): [DraftElement, ...DraftElement[]][] {
  const groups: [DraftElement, ...DraftElement[]][] = [];
  for (const element of elements) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isSameGroup(lastGroup[0], element)) {
      lastGroup.push(element);
    } else {
      groups.push([element]);
    }
  }
  return groups;
}

interface ElementListProps {
  draftId: string;
  registry: EditorRegistry;
  /** Receives the distance from the top of the list to a new attachment. */
  onAttachmentAdded(offsetY: number): void;
}

export const ElementList = memo(function ElementList({ draftId, registry, onAttachmentAdded }: ElementListProps) {
  const { t } = useTranslation();
  const elements = useAppSelector(
    (state) => selectDraft(state, draftId)?.content.elements ?? NO_ELEMENTS,
    isSameLayout,
  );
  // The editors are uncontrolled, so text from another phone reaches them through a new key.
  const loadedRevision = useAppSelector((state) => selectDraft(state, draftId)?.loadedRevision);
  const [seenIds] = useState(() => new Set(elements.map(({ id }) => id)));

  const reportNewAttachment = (group: DraftElement[], offsetY: number) => {
    if (group.every(({ id }) => seenIds.has(id))) return;
    for (const { id } of group) seenIds.add(id);
    onAttachmentAdded(offsetY);
  };

  return (
    <View key={loadedRevision} style={styles.list}>
      {groupElements(elements).map((group) =>
        group[0].kind === 'text' ? (
          <TextEditor
            key={group[0].id}
            draftId={draftId}
            elementId={group[0].id}
            placeholder={elements.length === 1 ? t('composer.placeholder') : ''}
            isLast={group[0] === elements.at(-1)}
            registry={registry}
          />
        ) : (
          <View key={group[0].id} onLayout={(event) => reportNewAttachment(group, event.nativeEvent.layout.y)}>
            <AttachmentGroup draftId={draftId} elements={group} />
          </View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: spacing.sm } });
