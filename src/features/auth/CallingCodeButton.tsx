import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCallingCode, getCountryName } from '@/components/form/countries';
import { CountrySheet } from '@/components/form/CountrySheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, spacing } from '@/theme';

export function CallingCodeButton({ countryCode, onChange }: { countryCode: string; onChange(code: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('auth.callingCode', { country: getCountryName(countryCode) })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="input">{formatCallingCode(countryCode)}</Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <View style={styles.divider} />
      {isSheetOpen && <CountrySheet hasCallingCodes onSelect={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  divider: { width: 1, height: 22, backgroundColor: colors.outlineVariant },
}));
