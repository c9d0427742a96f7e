import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SHADOW, SPACING, useThemedStyles, type Colors } from '../../theme';

export const TOOLBAR_HEIGHT = 64;

const ACTIONS = [
  { route: 'Assistant', icon: 'sparkles-outline', labelKey: 'editor.assistant' },
  { route: 'TemplatePicker', icon: 'grid-outline', labelKey: 'editor.template' },
  { route: 'Preview', icon: 'document-text-outline', labelKey: 'editor.preview' },
] as const;

export function EditorToolbar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  return (
    <View role="toolbar" style={styles.toolbar}>
      {ACTIONS.map(({ route, icon, labelKey }) => (
        <Touchable
          key={route}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={styles.action}
        >
          <Icon name={icon} />
          <AppText variant="captionStrong" numberOfLines={1}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    toolbar: {
      width: '100%',
      maxWidth: 310,
      height: TOOLBAR_HEIGHT,
      alignSelf: 'center',
      flexDirection: 'row',
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.raisedSurface,
      boxShadow: SHADOW.floating,
    },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  });
}
