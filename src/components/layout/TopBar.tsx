import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { spacing } from '@/theme';

interface TopBarProps {
  title?: string;
  /** Shows a cross in place of the back arrow, for a screen that rises from the bottom. */
  isModal?: boolean;
  onBack?(): void;
  actions?: ReactNode;
}

export function TopBar({ title, isModal, onBack = goBack, actions }: TopBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs, paddingRight: spacing.md },
  title: { flex: 1, paddingRight: spacing.sm },
});
