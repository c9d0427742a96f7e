import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/**
 * The space between the cards of a FlatList. Virtualization measures a separator but not a `gap`,
 * which would misplace the cards of a long list.
 */
export function ListSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
