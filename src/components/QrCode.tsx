import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { lightTheme, radii, shadows, spacing } from '@/theme';

/** Always dark on light, since many scanners cannot read an inverted code. */
export function QrCode({ value, size = 168 }: { value: string; size?: number }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('controls.qrCode')} style={styles.card}>
      <QRCode
        value={value}
        size={size}
        color={lightTheme.colors.onSurface}
        backgroundColor={lightTheme.colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    padding: spacing.gutter,
    borderRadius: radii.panel,
    backgroundColor: lightTheme.colors.surface,
    boxShadow: shadows.paper,
  },
});
