import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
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
