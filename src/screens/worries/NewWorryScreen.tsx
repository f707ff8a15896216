import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { describeError } from '@/api/errors';
import { MAX_SHORT_TEXT_CHARACTERS } from '@/api/generated/limits';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { CrisisHelpLink } from '@/features/moderation/CrisisHelpLink';
import { useCreateWorry } from '@/features/worries/queries';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing, textStyles } from '@/theme';

const worrySchema = z.object({ text: createTextSchema(MAX_SHORT_TEXT_CHARACTERS) });

export function NewWorryScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { mutate: createWorry, data: createdWorry, isPending, isSuccess } = useCreateWorry();
  const { getId } = useIdempotencyKey();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(worrySchema),
    defaultValues: { text: '' },
  });

  useFormExit({
    isDirty: formState.isDirty,
    isSaved: isSuccess,
    nextPath: createdWorry && `/blue-bird/${createdWorry.id}`,
  });

  const submitForm = handleSubmit(({ text }) =>
    createWorry(
      { body: { id: getId(text), text } },
      {
        onSuccess: () => showToast(t('worries.posted')),
        onError: (error) => setError('text', { message: describeError(error) }),
      },
    ),
  );

  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <TopBar isModal title={t('worries.post')} />
      <ScrollBody contentContainerStyle={styles.body}>
        <FormTextField
          control={control}
          name="text"
          multiline
          autoFocus
          label={t('worries.postLabel')}
          characterLimit={MAX_SHORT_TEXT_CHARACTERS}
          style={styles.input}
        />
        <Banner icon="eye-off-outline" message={t('worries.postHint')} />
        <CrisisHelpLink />
      </ScrollBody>
      <BottomBar>
        <Button label={t('worries.postAction')} isLoading={isPending} isDisabled={!isOnline} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  input: { ...textStyles.letter, minHeight: 180 },
});
