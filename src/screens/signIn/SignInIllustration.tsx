import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageFan } from '../../components/PageFan';

const TEMPLATE_IDS = ['creative', 'executive', 'horizon'] as const;
const FAN_HEIGHT = { min: 72, max: 440, maxShareOfWidth: 0.7 };

/** Takes the height that the text and the buttons leave, and is omitted when that is too little. */
export function SignInIllustration() {
  const [fanHeight, setFanHeight] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setFanHeight(Math.min(layout.height, layout.width * FAN_HEIGHT.maxShareOfWidth))
      }
    >
      {/* Out of the flow, so that the fan's height never feeds back into the measured area. */}
      <View style={styles.overlay}>
        {fanHeight >= FAN_HEIGHT.min && <PageFan templateIds={TEMPLATE_IDS} height={fanHeight} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, maxHeight: FAN_HEIGHT.max },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
