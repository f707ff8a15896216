import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LETTER_CHARACTERS, MAX_TITLE_CHARACTERS } from '@/api/generated/limits';
import { Stamp } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/Text';
import { useAddHistoricalLetter } from '@/features/moderation/queries';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { createHistoricalLetterSchema } from './historicalLetterSchema';
import { StampPicker } from './StampPicker';

export function HistoricalLetterScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.historical' });
  const showToast = useToast();
  const addLetter = useAddHistoricalLetter();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createHistoricalLetterSchema(useNow().getFullYear())),
    defaultValues: { title: '', authorName: '', year: '', source: '', text: '', stamp: Stamp.TRAIN },
  });
  const stamp = useWatch({ control, name: 'stamp' });
  useFormExit({
    isDirty: formState.isDirty,
    isSaved: addLetter.isSuccess,
    nextPath: addLetter.data && `/posts/${addLetter.data.id}`,
  });

  const submitForm = handleSubmit((body) => addLetter.mutate({ body }, { onSuccess: () => showToast(t('added')) }));
  const shortFieldProps = { control, characterLimit: MAX_TITLE_CHARACTERS };

  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <TopBar isModal title={t('add')} />
      <ScrollBody contentContainerStyle={styles.body}>
        <Text color="onSurfaceVariant">{t('hint')}</Text>
        <FormTextField {...shortFieldProps} name="title" label={t('title')} />
        <View style={styles.row}>
          <View style={styles.author}>
            <FormTextField {...shortFieldProps} name="authorName" label={t('author')} autoCapitalize="words" />
          </View>
          <View style={styles.year}>
            <FormTextField control={control} name="year" label={t('year')} inputMode="numeric" />
          </View>
        </View>
        <FormTextField {...shortFieldProps} name="source" label={t('source')} hint={t('sourceHint')} />
        <FormTextField
          control={control}
          name="text"
          label={t('text')}
          characterLimit={MAX_LETTER_CHARACTERS}
          multiline
        />
        <Text variant="control" color="onSurfaceVariant">
          {t('stamp')}
        </Text>
        <StampPicker selectedStamp={stamp} onSelect={(value) => setValue('stamp', value)} />
      </ScrollBody>
      <BottomBar>
        <Button label={t('submit')} isLoading={addLetter.isPending} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  author: { flex: 2 },
  year: { flex: 1 },
});
