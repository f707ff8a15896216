import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServerConfig } from '@/features/profile/queries';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export function CrisisHelpLink() {
  const { t } = useTranslation();
  const url = useServerConfig().data?.crisisHelpUrl;
  if (!url) return null;
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.link}>
      <Icon name="help-buoy-outline" size={18} color="primary" />
      <Text variant="control" color="primary" style={styles.label}>
        {t('moderation.crisisHelp')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
