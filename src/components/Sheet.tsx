import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomInset } from '../hooks/useBottomInset';
import { useSheetPresentation, type SheetPresentation } from '../hooks/useSheetPresentation';
import { GUTTER, MAX_FONT_SCALE, RADIUS, SPACING, useThemedStyles, type Colors } from '../theme';
import { AppText } from './AppText';
import { useSheetRegistration } from './SheetProvider';
import { Touchable } from './Touchable';

const MAX_SHEET_WIDTH = 520;

/** A text input inside a sheet must be the sheet library's own, or the keyboard covers it. */
export const IsInSheetContext = createContext(false);

interface SheetProps extends SheetPresentation {
  title: string;
  /** Mounted on each opening, in a portal: pass navigation callbacks in as props. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when the screen is shorter. */
export function Sheet({ title, children, ...presentation }: SheetProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const window = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const bottomInset = useBottomInset();
  const modalProps = useSheetPresentation(presentation);
  const { isOpen, onClose } = presentation;

  useAndroidBack(isOpen, onClose);
  useSheetRegistration(isOpen);
  useAnnouncement(isOpen ? title : undefined);

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topInset}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={[
        styles.sheet,
        { marginHorizontal: Math.max(0, (window.width - MAX_SHEET_WIDTH) / 2) },
      ]}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        <Touchable
          aria-label={t('common.close')}
          hitSlop={SPACING.lg}
          onPress={() => onClose()}
          style={styles.handle}
        />
        <AppText
          role="heading"
          variant="header"
          maxFontSizeMultiplier={MAX_FONT_SCALE.title}
          style={styles.title}
        >
          {title}
        </AppText>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Not for screen readers, which would activate it with a tap at its centre, often on the sheet. */
function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.backdropFrame}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        onPress={Keyboard.dismiss}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    backdropFrame: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    backdrop: { backgroundColor: colors.backdrop },
    sheet: {
      overflow: 'hidden',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: GUTTER + SPACING.xs },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.strongBorder,
    },
    title: { paddingHorizontal: SPACING.xs },
  });
}
