import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { formatCallingCode, getCountryName, searchCountries } from './countries';
import { TextField } from './TextField';

interface CountrySheetProps {
  hasCallingCodes?: boolean;
  /** Receives an ISO 3166 code, after `onClose`. */
  onSelect(countryCode: string): void;
  onClose(): void;
}

export function CountrySheet(props: CountrySheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('controls.country')} onClose={props.onClose} isFullHeight>
      <CountrySearch {...props} />
    </BottomSheet>
  );
}

function CountrySearch({ hasCallingCodes, onSelect, onClose }: CountrySheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const countryCodes = useMemo(() => searchCountries(query), [query]);

  return (
    <>
      <TextField
        label={t('controls.searchCountries')}
        placeholder={t('controls.searchCountries')}
        isLabelHidden
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={countryCodes}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" align="center" style={styles.empty}>
            {t('controls.noCountries')}
          </Text>
        }
        renderItem={({ item: code }) => (
          <ListRow
            title={getCountryName(code)}
            trailing={hasCallingCodes ? <Text color="onSurfaceVariant">{formatCallingCode(code)}</Text> : null}
            onPress={() => {
              onClose();
              onSelect(code);
            }}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xl } });
