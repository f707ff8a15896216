import { useTranslation } from 'react-i18next';

import { PushCategory } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SwitchRow } from '@/components/form/SwitchRow';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { NotificationsOffBanner } from '@/features/notifications/NotificationsOffBanner';
import { usePushPreferences, useUpdatePushPreferences } from '@/features/notifications/queries';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();

  const preferences = usePushPreferences();
  const updatePreferences = useUpdatePushPreferences();
  const mutedCategories = preferences.data?.mutedCategories;

  const setCategory = (category: PushCategory, isOn: boolean) => {
    const otherCategories = mutedCategories?.filter((muted) => muted !== category) ?? [];
    updatePreferences.mutate({ body: { mutedCategories: isOn ? otherCategories : [...otherCategories, category] } });
  };

  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <PageTitle title={t('notifications.title')} />
        <NotificationsOffBanner message={t('notifications.offMessage')} />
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
