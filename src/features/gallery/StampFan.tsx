import { StyleSheet, View } from 'react-native';

import { StampImage } from '@/features/stationery/StampImage';

/** The picture of the gallery's empty states. */
export function StampFan() {
  return (
    <View style={styles.fan}>
      <View style={styles.left}>
        <StampImage stamp="lighthouse" width={72} />
      </View>
      <View style={styles.center}>
        <StampImage stamp="waxwing" width={84} />
      </View>
      <View style={styles.right}>
        <StampImage stamp="plum" width={72} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row' },
  left: { marginTop: 22, marginRight: -14, transform: [{ rotate: '-12deg' }] },
  center: { zIndex: 1 },
  right: { marginTop: 22, marginLeft: -14, transform: [{ rotate: '12deg' }] },
});
