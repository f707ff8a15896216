import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { MAX_SHORT_TEXT_CHARACTERS, MAX_TITLE_CHARACTERS } from '@/api/generated/limits';
import type { LetterDetail } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PostPreview } from '@/features/gallery/PostPreview';
import { usePublishLetter } from '@/features/gallery/queries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

const postSchema = z.object({
  title: createTextSchema(MAX_TITLE_CHARACTERS),
  note: createTextSchema(MAX_SHORT_TEXT_CHARACTERS, { isRequired: false }),
});

export function PublishForm({ letter }: { letter: LetterDetail }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const publishLetter = usePublishLetter();
  const isOpenLetter = letter.recipientKind === 'open';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postSchema),
    // The first line of a private letter is usually a greeting that names its recipient.
    defaultValues: { title: isOpenLetter ? (letter.title ?? '') : '', note: '' },
  });
  const [title, note] = useWatch({ control, name: ['title', 'note'] });
  useFormExit({
    isDirty: formState.isDirty,
    isSaved: publishLetter.isSuccess,
    nextPath: publishLetter.data && `/posts/${publishLetter.data.id}`,
  });

  const submitForm = handleSubmit((body) =>
    publishLetter.mutate(
      { path: { letter_id: letter.id }, body },
      { onSuccess: () => showToast(t('gallery.published')) },
    ),
  );

  return (
    <>
      <ScrollBody contentContainerStyle={styles.body}>
        <Banner icon="earth-outline" message={t('gallery.publishNotice')} />
        <FormTextField
          control={control}
          name="title"
          label={t('gallery.publishTitle')}
          characterLimit={MAX_TITLE_CHARACTERS}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('gallery.publishNote')}
          characterLimit={MAX_SHORT_TEXT_CHARACTERS}
          multiline
          style={styles.note}
        />
        <PostPreview
          content={{
            kind: isOpenLetter ? 'openLetter' : 'sharedLetter',
            title: title.trim(),
            note: note.trim(),
            body: letter.body,
          }}
        />
      </ScrollBody>
      <BottomBar>
        <Button
          label={t('gallery.publishButton')}
          isLoading={publishLetter.isPending}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.lg }, note: { minHeight: 76 } });
