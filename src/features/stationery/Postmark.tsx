import { StyleSheet, View } from 'react-native';

import { Motif } from '@/components/artwork/Motif';
import { Text } from '@/components/Text';
import { formatDate } from '@/i18n/format';
import { fonts } from '@/theme';

const WIDTH = 112;
const HEIGHT = 60;

export function Postmark({ date }: { date: Date | string }) {
  return (
    <View accessible role="img" aria-label={formatDate(date, 'date')} style={styles.postmark}>
      <Motif name="postmark" width={WIDTH} height={HEIGHT} />
      <View style={styles.ring}>
        <Text allowFontScaling={false} color="onSurfaceVariant" align="center" style={styles.date}>
          {`${formatDate(date, 'shortDay')}\n${new Date(date).getFullYear()}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  postmark: { width: WIDTH, height: HEIGHT, transform: [{ rotate: '-8deg' }] },
  ring: { position: 'absolute', right: 0, width: HEIGHT, height: HEIGHT, justifyContent: 'center' },
  date: { fontFamily: fonts.sansSemiBold, fontSize: 9.5, lineHeight: 12, textTransform: 'uppercase' },
});
