import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  FADE_DURATION_MS,
  GUTTER,
  MAX_FONT_SCALE,
  RADIUS,
  SHADOW,
  SIZE,
  SPACING,
  useThemedStyles,
  type Colors,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Toast {
  message: string;
  isError?: boolean;
}

const DURATION_MS = { success: 2000, error: 5000 };

const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast requires a ToastProvider');
});

/** Returns a function that shows a short message, which disappears by itself. */
export function useToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);
  const [toast, setToast] = useState<Toast | null>(null);
  // Below the header, where neither the keyboard nor a screen's bottom controls cover it.
  const top = useSafeAreaInsets().top + SIZE.headerButton + SPACING.lg;

  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      DURATION_MS[toast.isError ? 'error' : 'success'],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.host, { top }]}>
          <Animated.View
            role="status"
            entering={FadeInUp.duration(FADE_DURATION_MS)}
            style={styles.toast}
          >
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              size="medium"
              color="onPrimary"
            />
            <AppText
              variant="calloutStrong"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              style={styles.message}
            >
              {toast.message}
            </AppText>
          </Animated.View>
        </View>
      )}
    </ShowToastContext>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    host: {
      position: 'absolute',
      left: GUTTER,
      right: GUTTER,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: colors.primary,
      boxShadow: SHADOW.floating,
    },
    message: { flexShrink: 1 },
  });
}
