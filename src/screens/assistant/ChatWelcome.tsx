import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { COLUMN_STYLE } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE, SPACING, useThemedStyles, type Colors } from '../../theme';

/** On a shorter window the emblem would push the privacy notice out of view. */
const MIN_WINDOW_HEIGHT_FOR_EMBLEM = 640;

const EXAMPLES = [
  { key: 'job', icon: 'briefcase-outline' },
  { key: 'summary', icon: 'reader-outline' },
  { key: 'skills', icon: 'flash-outline' },
] as const satisfies { key: string; icon: IconName }[];

export function ChatWelcome({ onExample }: { onExample: (text: string) => void }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const hasEmblem = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_EMBLEM;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        {hasEmblem && (
          <View style={styles.emblem}>
            <Icon name="sparkles" color="onPrimary" />
          </View>
        )}
        <AppText role="heading" variant="title" align="center">
          {t('assistant.welcome.title')}
        </AppText>
        <AppText color="mutedText" align="center">
          {t('assistant.welcome.message')}
        </AppText>
      </View>
      <DividedCard>
        {EXAMPLES.map(({ key, icon }) => {
          const text = t(`assistant.examples.${key}`);
          return (
            <Touchable
              key={key}
              aria-label={text}
              accessibilityHint={t('assistant.welcome.exampleHint')}
              onPress={() => onExample(text)}
              style={styles.example}
            >
              <Icon name={icon} size="medium" color="mutedText" />
              <AppText variant="callout" style={styles.text}>
                {text}
              </AppText>
            </Touchable>
          );
        })}
      </DividedCard>
      <View style={styles.privacy}>
        <Icon name="information-circle-outline" size="small" color="mutedText" />
        <AppText variant="caption" color="mutedText" style={styles.text}>
          {t('assistant.welcome.privacy')}
        </AppText>
      </View>
    </ScrollView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    content: { ...COLUMN_STYLE, flexGrow: 1, gap: SPACING.md, paddingVertical: SPACING.md },
    introduction: {
      flexGrow: 1,
      width: '100%',
      maxWidth: SIZE.maxMessageWidth,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
    },
    emblem: {
      width: SIZE.button,
      height: SIZE.button,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
    example: {
      minHeight: SIZE.headerButton,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.md,
    },
    privacy: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    text: { flex: 1 },
  });
}
