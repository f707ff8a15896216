import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { playHaptic } from '@/services/haptics';
import { createThemedStyles, darkTheme, radii } from '@/theme';

import { EmptyState } from './feedback/EmptyState';

/** A square viewfinder that asks for the camera. It reports a code once while it stays in view. */
export function QrScannerView({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { qrScanner } = useDeviceAdapters();
  const lastText = useRef<string>(null);
  const { data: isPermitted } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => qrScanner.requestPermission(),
    networkMode: 'always',
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  if (isPermitted === false) {
    return (
      <EmptyState
        picture="camera-outline"
        title={t('controls.cameraDeniedTitle')}
        message={t('controls.cameraDeniedMessage')}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }

  const handleScan = (text: string) => {
    if (text === lastText.current) return;
    lastText.current = text;
    playHaptic('selection');
    onScan(text);
  };

  return (
    <View style={styles.viewfinder}>
      {isPermitted && <qrScanner.Viewfinder onScan={handleScan} />}
      <View style={styles.frame} />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    padding: '14%',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: darkTheme.colors.background,
  },
  frame: {
    flex: 1,
    borderWidth: 2,
    borderColor: darkTheme.colors.onSurface,
    borderRadius: radii.panel,
    pointerEvents: 'none',
  },
}));
