import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { PushCategory } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SwitchRow } from '@/components/form/SwitchRow';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import {
  useNotificationPermission,
  usePushPreferences,
  useRequestNotificationPermission,
  useUpdatePushPreferences,
} from '@/features/notifications/queries';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const preferences = usePushPreferences();
  const updatePreferences = useUpdatePushPreferences();
  const mutedCategories = preferences.data?.mutedCategories;

  const setCategory = (category: PushCategory, isOn: boolean) => {
    const otherCategories = mutedCategories?.filter((muted) => muted !== category) ?? [];
    updatePreferences.mutate({ body: { mutedCategories: isOn ? otherCategories : [...otherCategories, category] } });
  };

  const enableAction =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('notifications.turnOnShort'), onPress: () => requestPermission.mutate() };

  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <PageTitle title={t('notifications.title')} />
        {permission && permission !== 'granted' && (
          <Banner icon="notifications-off-outline" message={t('notifications.offMessage')} action={enableAction} />
        )}
        {mutedCategories ? (
          Object.values(PushCategory).map((category) => (
            <SwitchRow
              key={category}
              title={t(`notifications.categories.${category}.title`)}
              subtitle={t(`notifications.categories.${category}.hint`)}
              isOn={!mutedCategories.includes(category)}
              onChange={(isOn) => setCategory(category, isOn)}
            />
          ))
        ) : (
          <QueryFallback query={preferences} />
        )}
      </ScrollBody>
    </Screen>
  );
}
