import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useBottomInset } from '../hooks/useBottomInset';
import { GUTTER, RADIUS, SPACING, useThemedStyles, type Colors } from '../theme';
import { AppText } from './AppText';

const MAX_SHEET_WIDTH = 520;

/** A text input inside a sheet must be the sheet library's own, or the keyboard covers it. */
export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called for a drag down, a tap on the backdrop and Android's back button. */
  onClose: () => void;
  /** Called when the opening animation has ended: the moment to focus a field. */
  onOpened?: () => void;
  /** Called when the closing animation has ended, however the sheet was closed. */
  onClosed?: () => void;
  /** Mounted on each opening, in a portal: pass navigation callbacks in as props. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when the screen is shorter. */
export function Sheet({ title, isOpen, onClose, onOpened, onClosed, children }: SheetProps) {
  const styles = useThemedStyles(createStyles);
  const window = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const bottomInset = useBottomInset();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library ignores the next `present` after a `dismiss` of a sheet that is already gone.
  const isPresented = useRef(false);

  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresented.current) {
      return;
    }
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
    onClosed?.();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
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
      onChange={index => index === 0 && onOpened?.()}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        <View style={styles.handle} />
        <AppText role="heading" variant="header" style={styles.title}>
          {title}
        </AppText>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[style, styles.backdrop]}
    />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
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
