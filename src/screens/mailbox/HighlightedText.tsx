import { Text as NativeText } from 'react-native';

import { createThemedStyles, fonts } from '@/theme';

/** Splits `text` so that the parts at odd indexes are the occurrences of the terms of `query`. */
function splitByTerms(text: string, query: string): string[] {
  const escapedTerms = query
    .trim()
    .split(/\s+/)
    .map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return text.split(new RegExp(`(${escapedTerms.join('|')})`, 'i'));
}

/** Inline text that inherits the style of the enclosing Text. */
export function HighlightedText({ text, query }: { text: string; query: string }) {
  const styles = useStyles();
  return splitByTerms(text, query).map((part, index) => (
    <NativeText key={index} style={index % 2 === 1 && styles.match}>
      {part}
    </NativeText>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { fontFamily: fonts.serifMedium, color: colors.primary, backgroundColor: colors.primaryContainer },
}));
