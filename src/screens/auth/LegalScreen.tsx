import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export function LegalScreen() {
  const { t } = useTranslation();
  const documentName = useLocalSearchParams().document === 'privacy' ? 'privacy' : 'terms';
  const { title, subtitle, sections } = t(`legal.${documentName}`, { returnObjects: true });
  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <PageTitle title={title} subtitle={subtitle} />
        {Object.values(sections).map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingVertical: spacing.md } });
