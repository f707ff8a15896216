import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Bird } from './Bird';
import { Envelope } from './Envelope';

const MAX_WIDTH = 196;

export function BirdOnEnvelope() {
  // On a short screen the picture shrinks, so that the button below it stays in view.
  const width = Math.min(MAX_WIDTH, (useWindowDimensions().height - 420) * 0.6);
  return (
    <View style={{ paddingTop: width * 0.3 }}>
      <Envelope width={width} />
      <View style={styles.bird}>
        <Bird size={width * 0.42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bird: { position: 'absolute', top: 0, right: 0 } });
