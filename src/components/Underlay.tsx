import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * The content under an overlay, hidden from screen readers while `isCovered`. React Native drops
 * the overlay's `aria-modal`, and Android has no equivalent.
 */
export function Underlay({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  // `aria-hidden` stops view flattening, so a collapsable view would move its children each time.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
