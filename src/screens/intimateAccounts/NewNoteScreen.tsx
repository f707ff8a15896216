import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { MAX_NOTE_CHARACTERS } from '@/api/generated/limits';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { textStyles } from '@/theme';

import { EntryFormLayout } from './EntryFormLayout';

const noteSchema = z.object({ kind: z.literal('note'), text: createTextSchema(MAX_NOTE_CHARACTERS) });

export function NewNoteScreen() {
  const { t } = useTranslation();
  const { name, prompt } = useLocalSearchParams<{ name: string; prompt?: string }>();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { kind: 'note' as const, text: prompt ? `${prompt}\n` : '' },
  });
  return (
    <EntryFormLayout
      title={t('intimate.entry.noteTitle', { name })}
      isDirty={formState.isDirty}
      handleSubmit={handleSubmit}
    >
      <FormTextField
        control={control}
        name="text"
        multiline
        autoFocus
        isLabelHidden
        label={t('intimate.entry.note')}
        placeholder={t('intimate.entry.notePlaceholder')}
        characterLimit={MAX_NOTE_CHARACTERS}
        style={styles.input}
      />
    </EntryFormLayout>
  );
}

const styles = StyleSheet.create({ input: { ...textStyles.letter, minHeight: 220 } });
