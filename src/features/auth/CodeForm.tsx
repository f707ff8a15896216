import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError, isTransientError } from '@/api/errors';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_RESEND_SECONDS } from '@/api/generated/limits';
import type { CodeVerification, ContactInput } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { FieldMessage } from '@/components/form/FieldMessage';
import { PageTitle } from '@/components/layout/PageTitle';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCountdown } from '@/hooks/useCountdown';
import { getCurrentLanguage } from '@/i18n';
import { formatMinutesAndSeconds } from '@/lib/duration';
import { spacing } from '@/theme';

import { CodeInput } from './CodeInput';
import { useRequestCode } from './queries';

interface CodeFormProps {
  contact: ContactInput;
  submitCode(verification: CodeVerification): Promise<void>;
  onEditContact(): void;
}

/** Takes the code that was sent to `contact`, and submits it as soon as it is complete. */
export function CodeForm({ contact, submitCode, onEditContact }: CodeFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [cooldownSeconds, startCooldown] = useCountdown(SIGN_IN_CODE_RESEND_SECONDS);
  const { mutation: requestCode, waitSeconds } = useRequestCode();
  const resendSeconds = Math.max(cooldownSeconds, waitSeconds);
  useAndroidBack(onEditContact);
  const verification = useMutation({
    mutationFn: (typedCode: string) => submitCode({ contact, code: typedCode }),
    meta: { isErrorInline: true },
    onError: (error) => !isTransientError(error) && setCode(''),
  });
  const error = verification.error ?? requestCode.error;

  const handleCodeChange = (typedCode: string) => {
    if (typedCode === code || verification.isPending) return;
    setCode(typedCode);
    if (typedCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(typedCode);
  };

  const resendCode = () => {
    verification.reset();
    setCode('');
    const onSuccess = () => {
      startCooldown(SIGN_IN_CODE_RESEND_SECONDS);
      showToast(t('auth.resent'));
    };
    requestCode.mutate({ body: { contact, language: getCurrentLanguage() } }, { onSuccess });
  };

  return (
    <View style={styles.form}>
      <PageTitle title={t('auth.codeTitle')} subtitle={t('auth.codeSentTo', { contact: contact.value })} />
      <CodeInput code={code} isInvalid={verification.isError && code === ''} onChange={handleCodeChange} />
      <FieldMessage hint={t('auth.codeHint')} error={error ? describeError(error) : undefined} />
      <Button
        label={isTransientError(verification.error) ? t('common.retry') : t('auth.continue')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <View>
        <Button
          variant="text"
          label={
            resendSeconds > 0 ? t('auth.resendIn', { time: formatMinutesAndSeconds(resendSeconds) }) : t('auth.resend')
          }
          isDisabled={resendSeconds > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label={t(`auth.${contact.kind}.change`)} onPress={onEditContact} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
