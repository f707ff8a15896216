import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';
import type { EnrichedTextInputInstance, OnChangeStateEvent } from 'react-native-enriched-html';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const FORMATS = [
  { name: 'bold', stateKey: 'bold', command: 'toggleBold', glyph: 'B' },
  { name: 'italic', stateKey: 'italic', command: 'toggleItalic', glyph: 'I' },
  { name: 'underline', stateKey: 'underline', command: 'toggleUnderline', glyph: 'U' },
  { name: 'strikethrough', stateKey: 'strikeThrough', command: 'toggleStrikeThrough', glyph: 'S' },
  { name: 'heading', stateKey: 'h2', command: 'toggleH2', glyph: 'H' },
  { name: 'quote', stateKey: 'blockQuote', command: 'toggleBlockQuote', glyph: '“ ”' },
] as const;

const GLYPH_STYLES: Record<(typeof FORMATS)[number]['name'], TextStyle> = {
  bold: { fontFamily: fonts.serifBold },
  italic: { fontFamily: fonts.serifItalic },
  underline: { textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
  heading: { fontSize: 24 },
  quote: { fontFamily: fonts.serifBold },
};

interface FormatBarProps {
  formatState: OnChangeStateEvent | null;
  getEditor(): EnrichedTextInputInstance | undefined;
}

export function FormatBar({ formatState, getEditor }: FormatBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {FORMATS.map(({ name, stateKey, command, glyph }) => {
        const isActive = formatState?.[stateKey].isActive ?? false;
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={t(`composer.format.${name}`)}
            aria-checked={isActive}
            onPress={() => getEditor()?.[command]()}
            style={[styles.button, isActive && styles.activeButton]}
          >
            <Text
              variant="heading"
              color={isActive ? 'primary' : 'onSurface'}
              allowFontScaling={false}
              style={[styles.glyph, GLYPH_STYLES[name]]}
            >
              {glyph}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.md },
  button: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  activeButton: { backgroundColor: colors.primaryContainer },
  glyph: { marginTop: spacing.xs },
}));
