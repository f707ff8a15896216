import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/form/ChoiceRow';
import type { IconName } from '@/components/Icon';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { type Preferences, selectPreferences, updatePreferences } from '@/features/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';

export function LanguageRow() {
  return <PreferenceRow name="language" icon="language-outline" choices={['system', 'en', 'zh']} />;
}

export function AppearanceRow() {
  return <PreferenceRow name="appearance" icon="contrast-outline" choices={['system', 'light', 'dark']} />;
}

interface PreferenceRowProps {
  name: keyof Preferences;
  icon: IconName;
  choices: Preferences[keyof Preferences][];
}

function PreferenceRow({ name, icon, choices }: PreferenceRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedChoice = useAppSelector(selectPreferences)[name];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`settings.${name}`);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t(`settings.choices.${selectedChoice}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup">
            {choices.map((choice) => (
              <ChoiceRow
                key={choice}
                title={t(`settings.choices.${choice}`)}
                isSelected={choice === selectedChoice}
                onPress={() => {
                  setIsSheetOpen(false);
                  void dispatch(updatePreferences({ [name]: choice }));
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
