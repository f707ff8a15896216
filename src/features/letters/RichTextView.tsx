import { Text as NativeText, type TextStyle, View } from 'react-native';

import type { RichText, TextBlock, TextMark } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { createThemedStyles, fonts, spacing } from '@/theme';

export const PARAGRAPH_GAP = spacing.sm;

// Each weight and slant is a font family of its own, so fontWeight and fontStyle cannot combine them.
function getFontFamily(isBold: boolean, isItalic: boolean): string | undefined {
  if (isBold) return isItalic ? fonts.serifBoldItalic : fonts.serifBold;
  return isItalic ? fonts.serifItalic : undefined;
}

function getDecorationLine(marks: TextMark[]): TextStyle['textDecorationLine'] {
  const isStruck = marks.includes('strikethrough');
  if (marks.includes('underline')) return isStruck ? 'underline line-through' : 'underline';
  return isStruck ? 'line-through' : 'none';
}

export function TextBlockView({ block }: { block: TextBlock }) {
  const styles = useStyles();
  const isHeading = block.type === 'heading';
  const isQuote = block.type === 'quote';
  const isBlank = block.spans.every((span) => span.text.trim() === '');
  if (isBlank) return <View style={styles.blankLine} />;

  return (
    <View style={[styles.block, isQuote && styles.quote]}>
      <Text
        selectable
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'title' : 'letter'}
        color={isQuote ? 'onSurfaceVariant' : 'onSurface'}
      >
        {block.spans.map(({ text, marks }, index) => (
          <NativeText
            key={index}
            style={{
              fontFamily: getFontFamily(marks.includes('bold'), isQuote || marks.includes('italic')),
              textDecorationLine: getDecorationLine(marks),
            }}
          >
            {text}
          </NativeText>
        ))}
      </Text>
    </View>
  );
}

export function RichTextView({ richText }: { richText: RichText }) {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {richText.blocks.map((block, index) => (
        <TextBlockView key={index} block={block} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: PARAGRAPH_GAP },
  block: { maxWidth: '100%' },
  blankLine: { height: spacing.md },
  quote: { paddingLeft: 14, borderLeftWidth: 2, borderLeftColor: colors.tertiary },
}));
