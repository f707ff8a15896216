import { zodResolver } from '@hookform/resolvers/zod';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { t as translate } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { MAX_DUE_DATE_MONTHS, MAX_NICKNAME_CHARACTERS } from '@/api/generated/limits';
import type { IntimateAccountInput, IntimateAccountKind } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FormTextField } from '@/components/form/FormTextField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { createTextSchema } from '@/components/form/textSchema';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Text } from '@/components/Text';
import { KIND_ICONS } from '@/features/intimateAccounts/AccountAvatar';
import { isDueDateAllowed } from '@/features/intimateAccounts/dueDate';
import { toCalendarDate } from '@/lib/calendarDate';
import { useNow } from '@/services/clock';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { spacing } from '@/theme';

const KINDS = ['partner', 'child', 'parent', 'friend', 'futureChild'] as const satisfies IntimateAccountKind[];
const SUGGESTED_DUE_DATE_MONTHS = 6;

/** `savedDueDate` stays valid after it has passed. */
function createAccountSchema(today: Date, savedDueDate: string | null) {
  return z
    .object({ kind: z.enum(KINDS), name: createTextSchema(MAX_NICKNAME_CHARACTERS), dueDate: z.string().nullable() })
    .refine(
      ({ kind, dueDate }) =>
        kind !== 'futureChild' || dueDate === null || dueDate === savedDueDate || isDueDateAllowed(dueDate, today),
      { path: ['dueDate'], error: () => translate('errors.invalid_due_date', { months: MAX_DUE_DATE_MONTHS }) },
    );
}

interface AccountFormProps {
  defaultValues: IntimateAccountInput;
  kinds?: readonly IntimateAccountKind[];
  submitLabel: string;
  mutation: { isPending: boolean; isSuccess: boolean };
  /** The route that replaces the form after the save. */
  nextPath?: string;
  onSubmit(values: IntimateAccountInput): void;
}

export function AccountForm({
  defaultValues,
  kinds = KINDS,
  submitLabel,
  mutation,
  nextPath,
  onSubmit,
}: AccountFormProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { DatePicker } = useDeviceAdapters();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createAccountSchema(now, defaultValues.dueDate)),
    defaultValues,
  });
  const [selectedKind, dueDate] = useWatch({ control, name: ['kind', 'dueDate'] });
  useFormExit({ isDirty: formState.isDirty, isSaved: mutation.isSuccess, nextPath });

  const setDueDate = (date: Date | null) =>
    setValue('dueDate', date && toCalendarDate(date), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <ScrollBody contentContainerStyle={styles.body}>
        <FormTextField
          control={control}
          name="name"
          label={t('intimate.form.name')}
          hint={t('intimate.form.nameHint')}
          characterLimit={MAX_NICKNAME_CHARACTERS}
          autoCapitalize="words"
          returnKeyType="done"
        />
        {kinds.length > 0 && (
          <View role="radiogroup" aria-label={t('intimate.form.kind')}>
            <Text variant="control" color="onSurfaceVariant">
              {t('intimate.form.kind')}
            </Text>
            {kinds.map((kind) => (
              <ChoiceRow
                key={kind}
                icon={KIND_ICONS[kind]}
                title={t(`intimate.kinds.${kind}`)}
                subtitle={t(`intimate.kindHints.${kind}`)}
                isSelected={kind === selectedKind}
                onPress={() => setValue('kind', kind, { shouldDirty: true })}
              />
            ))}
          </View>
        )}
        {selectedKind === 'futureChild' && (
          <View style={styles.dueDate}>
            <SwitchRow
              icon="hourglass-outline"
              title={t('intimate.form.hasDueDate')}
              isOn={dueDate !== null}
              onChange={(isOn) => setDueDate(isOn ? addMonths(now, SUGGESTED_DUE_DATE_MONTHS) : null)}
            />
            {dueDate !== null && (
              <DatePicker
                mode="date"
                label={t('intimate.form.dueDate')}
                value={parseISO(dueDate)}
                onChange={setDueDate}
              />
            )}
          </View>
        )}
      </ScrollBody>
      <BottomBar>
        {/* The due date is the last field, and its error would be scrolled out of view there on a small phone. */}
        {selectedKind === 'futureChild' && <FieldMessage error={formState.errors.dueDate?.message} />}
        <Button label={submitLabel} isLoading={mutation.isPending} onPress={handleSubmit(onSubmit)} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  dueDate: { gap: spacing.md, marginTop: -spacing.lg },
});
