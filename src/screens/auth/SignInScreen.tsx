import { Link, Redirect } from 'expo-router';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { verifyCode } from '@/api/generated/sdk.gen';
import type { CodeVerification } from '@/api/generated/types.gen';
import { Bird } from '@/components/artwork/Bird';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Text } from '@/components/Text';
import { ContactVerification } from '@/features/auth/ContactVerification';
import { selectPendingPath, selectSession } from '@/features/session/sessionSlice';
import { startSession } from '@/features/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { fonts, spacing } from '@/theme';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const pendingPath = useAppSelector(selectPendingPath);
  if (session) return <Redirect href={pendingPath ?? '/'} withAnchor />;

  async function signIn(verification: CodeVerification) {
    const { data: grant } = await verifyCode({ body: verification });
    await dispatch(startSession(grant));
  }

  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.body}>
        <ContactVerification initialKind="phone" header={<Wordmark />} footer={<TermsNotice />} submitCode={signIn} />
      </ScrollBody>
    </Screen>
  );
}

/** Shrinks to the name while the keyboard is open, so that the button stays in view on a small phone. */
function Wordmark() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View style={[styles.wordmark, !isKeyboardVisible && styles.tallWordmark]}>
      {!isKeyboardVisible && <Bird size={Math.min(124, height * 0.15)} />}
      <Text role="heading" variant="display" color="primary" maxFontSizeMultiplier={1.2} style={styles.name}>
        {t('common.appName')}
      </Text>
      {!isKeyboardVisible && (
        <Text variant="letter" color="onSurfaceVariant" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      )}
    </View>
  );
}

function TermsNotice() {
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        <Trans
          i18nKey="auth.termsNotice"
          components={{
            terms: <Link href="/legal/terms" style={styles.link} />,
            privacy: <Link href="/legal/privacy" style={styles.link} />,
          }}
        />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.gutter },
  wordmark: { alignItems: 'center', justifyContent: 'center' },
  tallWordmark: { flexGrow: 1, paddingBottom: spacing.lg },
  name: { fontSize: 44, lineHeight: 54 },
  tagline: { fontFamily: fonts.serifItalic },
  notice: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.gutter, paddingHorizontal: spacing.xl },
  link: { textDecorationLine: 'underline' },
});
