import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type EnrichedInputStyle,
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type HtmlStyle,
  type OnChangeStateEvent,
} from 'react-native-enriched-html';

import { formatEditorHtml, parseEditorHtml } from '@/features/composer/richTextHtml';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { updateText } from '@/features/drafts/draftThunks';
import { useAppStore } from '@/hooks/useAppStore';
import { getSelectionColors, lightTheme, spacing, textStyles } from '@/theme';

import type { EditorRegistry } from '../useTextEditors';

const { colors } = lightTheme;
const { cursorColor, selectionColor } = getSelectionColors(lightTheme);
const INPUT_STYLE: EnrichedInputStyle = { ...textStyles.letter, color: colors.onSurface, minHeight: 29 };
// The last editor fills the rest of the paper, so that a tap anywhere there starts typing.
const LAST_INPUT_STYLE: EnrichedInputStyle = { ...INPUT_STYLE, flexGrow: 1, minHeight: 88 };
const HTML_STYLE: HtmlStyle = {
  h2: { fontSize: textStyles.title.fontSize, bold: false },
  blockquote: { borderColor: colors.outline, borderWidth: 2, gapWidth: spacing.md, color: colors.onSurfaceVariant },
};

interface TextEditorProps {
  draftId: string;
  elementId: string;
  placeholder: string;
  isLast: boolean;
  registry: EditorRegistry;
}

/** One text element. It reads the store once and then only writes, so typing re-renders nothing. */
export const TextEditor = memo(function TextEditor({
  draftId,
  elementId,
  placeholder,
  isLast,
  registry,
}: TextEditorProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const editorRef = useRef<EnrichedTextInputInstance>(null);
  const formatStateRef = useRef<OnChangeStateEvent>(null);
  const hasHadFocusRef = useRef(false);

  const getStoredHtml = () => {
    const element = selectDraft(store.getState(), draftId)?.content.elements.find(({ id }) => id === elementId);
    return element?.kind === 'text' ? formatEditorHtml(element.richText) : '';
  };
  // A change to either prop would reset the editor's content.
  const [initialProps] = useState(() => ({ defaultValue: getStoredHtml(), placeholder }));

  useEffect(() => registry.registerEditor(elementId, editorRef), [elementId, registry]);

  const storeHtml = (html: string) => {
    // The editor also reports its empty and initial content, which are not edits.
    if (!hasHadFocusRef.current) return;
    const richText = parseEditorHtml(html);
    if (formatEditorHtml(richText) !== getStoredHtml()) store.dispatch(updateText(draftId, elementId, richText));
  };

  return (
    <EnrichedTextInput
      {...initialProps}
      ref={editorRef}
      accessibilityLabel={t('composer.textLabel')}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={cursorColor}
      selectionColor={selectionColor}
      scrollEnabled={false}
      linkRegex={null}
      mentionIndicators={[]}
      textShortcuts={[]}
      htmlStyle={HTML_STYLE}
      style={isLast ? LAST_INPUT_STYLE : INPUT_STYLE}
      onChangeHtml={(event) => storeHtml(event.nativeEvent.value)}
      onFocus={() => {
        hasHadFocusRef.current = true;
        registry.activateEditor(elementId, formatStateRef.current);
      }}
      onChangeState={(event) => {
        formatStateRef.current = event.nativeEvent;
        registry.updateFormatState(elementId, event.nativeEvent);
      }}
    />
  );
});
