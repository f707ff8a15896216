import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { useSignOut } from '@/features/account/useSignOut';
import { useProfile, useServerConfig } from '@/features/profile/queries';
import { useContactSupport } from '@/features/profile/useContactSupport';
import { spacing } from '@/theme';

import { AppearanceRow, LanguageRow } from './PreferenceRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const { data: profile } = useProfile();
  const supportEmail = useServerConfig().data?.supportEmail;
  const { confirmSignOut, isSigningOut } = useSignOut();

  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <PageTitle title={t('profile.settings')} />

        <SectionHeading title={t('settings.account')} />
        <ListRow
          icon="person-outline"
          title={t('profile.edit')}
          subtitle={profile?.nickname}
          onPress={() => router.push('/profile')}
        />
        <ListRow
          icon="call-outline"
          title={t('auth.phone.tab')}
          subtitle={profile?.phone ?? t('settings.addSecondContact')}
          onPress={() => router.push('/settings/contact?kind=phone')}
        />
        <ListRow
          icon="at-outline"
          title={t('auth.email.tab')}
          subtitle={profile?.email ?? t('settings.addSecondContact')}
          onPress={() => router.push('/settings/contact?kind=email')}
        />
        <ListRow
          icon="ban-outline"
          title={t('friends.blockedTitle')}
          onPress={() => router.push('/settings/blocked')}
        />

        <SectionHeading title={t('settings.app')} />
        <LanguageRow />
        <AppearanceRow />
        <ListRow
          icon="notifications-outline"
          title={t('notifications.title')}
          onPress={() => router.push('/settings/notifications')}
        />

        <SectionHeading title={t('settings.yourData')} />
        <ListRow
          icon="download-outline"
          title={t('sharing.export.title')}
          onPress={() => router.push('/settings/export')}
        />
        <ListRow
          icon="trash-outline"
          color="error"
          title={t('deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />

        <SectionHeading title={t('settings.about')} />
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => router.push('/legal/terms')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('legal.privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
        {supportEmail && (
          <ListRow
            icon="help-buoy-outline"
            title={t('settings.support')}
            subtitle={supportEmail}
            onPress={() => contactSupport(supportEmail)}
          />
        )}

        <Button
          variant="outlined"
          label={t('settings.signOut')}
          isLoading={isSigningOut}
          onPress={confirmSignOut}
          style={styles.signOut}
        />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('common.appName')} {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ signOut: { marginTop: spacing.xl, marginBottom: spacing.lg } });
