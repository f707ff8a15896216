import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { z } from 'zod';

import { MAX_NOTE_CHARACTERS } from '@/api/generated/limits';
import { FieldMessage } from '@/components/form/FieldMessage';
import { createTextSchema } from '@/components/form/textSchema';
import { Text } from '@/components/Text';
import { PaperSurface } from '@/features/stationery/PaperSurface';
import { countCharacters } from '@/lib/text';
import { fonts, getSelectionColors, lightTheme, spacing, textStyles } from '@/theme';

import { EntryFormLayout } from './EntryFormLayout';

/** A writing prompt becomes the first line of the note. */
function createNoteSchema(prompt: string | undefined) {
  const prefix = prompt ? `${prompt}\n` : '';
  const text = createTextSchema(MAX_NOTE_CHARACTERS - countCharacters(prefix));
  return z.object({ text }).transform((values) => ({ kind: 'note' as const, text: prefix + values.text }));
}

export function NewNoteScreen() {
  const { t } = useTranslation();
  const { name, prompt } = useLocalSearchParams<{ name: string; prompt?: string }>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createNoteSchema(prompt)),
    defaultValues: { text: '' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'text' });

  return (
    <EntryFormLayout
      title={t('intimate.entry.noteTitle', { name })}
      isDirty={fieldState.isDirty}
      handleSubmit={handleSubmit}
    >
      <FieldMessage error={fieldState.error?.message} />
      <PaperSurface paper="cream" style={styles.paper}>
        {prompt ? (
          <Text variant="letter" color="primary" style={styles.prompt}>
            {prompt}
          </Text>
        ) : null}
        <View style={styles.body}>
          <TextInput
            multiline
            autoFocus
            aria-label={t('intimate.entry.note')}
            placeholder={t('intimate.entry.notePlaceholder')}
            placeholderTextColor={lightTheme.colors.onSurfaceVariant}
            {...getSelectionColors(lightTheme)}
            maxFontSizeMultiplier={2}
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
        </View>
      </PaperSurface>
    </EntryFormLayout>
  );
}

const styles = StyleSheet.create({
  paper: { flexGrow: 1, gap: spacing.sm, padding: spacing.gutter },
  body: { flexGrow: 1 },
  prompt: { fontFamily: fonts.serifItalic },
  input: {
    ...textStyles.letter,
    flexGrow: 1,
    padding: 0,
    textAlignVertical: 'top',
    color: lightTheme.colors.onSurface,
  },
});
