import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  FADE_DURATION_MS,
  GUTTER,
  MAX_FONT_SCALE,
  RADIUS,
  SHADOW,
  SPACING,
  useThemedStyles,
  type Colors,
} from '../theme';
import { AppText, MaxFontScaleContext } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface DialogProps extends DialogContent {
  onAnswer: (isConfirmed: boolean) => void;
}

/** An overlay rather than a `Modal`: iOS cannot present a share sheet while a modal is closing. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  function cancel() {
    onAnswer(false);
  }

  useAndroidBack(true, cancel);
  useAnnouncement(`${title}\n${message}`);

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.overlay}>
      <Backdrop onPress={cancel} />
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        // A flattened view is not its children's parent, so VoiceOver's escape would miss it.
        collapsable={false}
        onAccessibilityEscape={cancel}
        style={styles.dialog}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <MaxFontScaleContext value={MAX_FONT_SCALE.title}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            <AppText color="mutedText">{message}</AppText>
          </MaxFontScaleContext>
        </ScrollView>
        <View style={styles.actions}>
          <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={cancel}
              />
            )}
          </MaxFontScaleContext>
        </View>
      </View>
    </Animated.View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      padding: GUTTER,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      maxHeight: '85%',
      borderRadius: RADIUS.sheet,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOW.floating,
    },
    content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
    actions: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.sm },
  });
}
