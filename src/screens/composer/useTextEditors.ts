import { type RefObject, useMemo, useState } from 'react';
import type { EnrichedTextInputInstance, OnChangeStateEvent } from 'react-native-enriched-html';

type EditorRef = RefObject<EnrichedTextInputInstance | null>;

/** How text editors report to the toolbar. The object never changes, so it does not re-render them. */
export interface EditorRegistry {
  /** Returns a function that unregisters the editor. */
  registerEditor(elementId: string, editorRef: EditorRef): () => void;
  activateEditor(elementId: string, formatState: OnChangeStateEvent | null): void;
  updateFormatState(elementId: string, formatState: OnChangeStateEvent): void;
}

export interface TextEditors {
  registry: EditorRegistry;
  /** The element that was last focused or added. New elements go after it. */
  activeElementId: string | null;
  formatState: OnChangeStateEvent | null;
  getEditor(elementId: string | null | undefined): EnrichedTextInputInstance | undefined;
}

export function useTextEditors(): TextEditors {
  const [editorRefs] = useState(() => new Map<string, EditorRef>());
  const [active, setActive] = useState<Pick<TextEditors, 'activeElementId' | 'formatState'>>({
    activeElementId: null,
    formatState: null,
  });

  const registry = useMemo<EditorRegistry>(
    () => ({
      registerEditor(elementId, editorRef) {
        editorRefs.set(elementId, editorRef);
        return () => void editorRefs.delete(elementId);
      },
      activateEditor: (activeElementId, formatState) => setActive({ activeElementId, formatState }),
      updateFormatState: (elementId, formatState) =>
        setActive((current) => (current.activeElementId === elementId ? { ...current, formatState } : current)),
    }),
    [editorRefs],
  );

  return { ...active, registry, getEditor: (elementId) => editorRefs.get(elementId ?? '')?.current ?? undefined };
}
