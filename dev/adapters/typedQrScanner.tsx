import { StyleSheet, TextInput, View } from 'react-native';

import type { QrScanner } from '@/services/qrScanner';
import { darkTheme, textStyles } from '@/theme';

/** Takes the text of a QR code from the keyboard. */
export const typedQrScanner: QrScanner = {
  requestPermission: async () => localStorage.getItem('preview.cameraPermission') !== 'denied',
  Viewfinder: ({ onScan }) => (
    <View style={styles.viewfinder}>
      <TextInput
        aria-label="Text of the QR code"
        placeholder="Paste a code, press Enter"
        placeholderTextColor={darkTheme.colors.onSurfaceVariant}
        onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </View>
  ),
};

const styles = StyleSheet.create({
  viewfinder: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', padding: '16%' },
  input: { ...textStyles.body, height: 44, textAlign: 'center', color: darkTheme.colors.onSurface },
});
