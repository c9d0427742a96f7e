import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomInset } from '../hooks/useBottomInset';
import { useSheetPresentation, type SheetPresentation } from '../hooks/useSheetPresentation';
import {
  GUTTER,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  SPRING,
  useThemedStyles,
  type Colors,
} from '../theme';
import { AppText } from './AppText';
import { SheetBackdrop } from './SheetBackdrop';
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
  const renderBackdrop = useBackdropRenderer(isOpen ? onClose : undefined);

  useAndroidBack(isOpen, onClose);
  useSheetRegistration(isOpen);
  useAnnouncement(isOpen ? title : undefined);

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SPRING.slide}
      topInset={topInset}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={renderBackdrop}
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

/** The result keeps its identity: a new one would remount the backdrop in the middle of a tap. */
function useBackdropRenderer(onPress: (() => void) | undefined) {
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  return useCallback(
    ({ animatedIndex }: BottomSheetBackdropProps) => (
      <SheetBackdrop animatedIndex={animatedIndex} onPress={() => onPressRef.current?.()} />
    ),
    [],
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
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
