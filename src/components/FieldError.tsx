import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size="small" color="danger" />
      </View>
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: SPACING.xxs },
  message: { flex: 1 },
});
