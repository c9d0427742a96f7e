import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';

export function ThinkingIndicator() {
  const { t } = useTranslation();
  const label = t('assistant.thinking');
  useAnnouncement(label);
  return (
    <View role="status" style={styles.indicator}>
      <View style={styles.label}>
        <Icon name="sparkles" size="small" color="mutedText" />
        <AppText variant="callout" color="mutedText">
          {label}
        </AppText>
      </View>
      <Skeleton width="72%" />
      <Skeleton width="44%" />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { gap: SPACING.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
