import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { GUTTER, MAX_FONT_SCALE, SIZE, SPACING, useColors } from '../theme';
import { MaxFontScaleContext } from './AppText';
import { EdgeFade } from './EdgeFade';

/** The centred reading column, with the screen's side gutters. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
};

interface ScreenProps {
  header?: ReactNode;
  /** A bar below the content, for the screen's primary action. */
  footer?: ReactNode;
  /** Controls that float over the bottom of the content, which must leave room for them. */
  floating?: ReactNode;
  background?: 'canvas' | 'recessedCanvas';
  children: ReactNode;
}

/** Keeps its header, content and bottom controls clear of the system bars. */
export function Screen({ header, footer, floating, background = 'canvas', children }: ScreenProps) {
  const backgroundColor = useColors()[background];
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        {header && <EdgeFade side="bottom" height={SPACING.md} color={backgroundColor} />}
        {header && <BarContent style={styles.header}>{header}</BarContent>}
      </View>
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View style={[styles.bar, { paddingBottom: bottomInset }]}>
          <EdgeFade side="top" height={SPACING.lg} color={backgroundColor} />
          <BarContent style={styles.footer}>{footer}</BarContent>
        </View>
      )}
      {floating && (
        <View style={[styles.bottomEdge, { height: bottomInset, backgroundColor }]}>
          <EdgeFade side="top" height={SIZE.button} color={backgroundColor} />
        </View>
      )}
      {floating && (
        <BarContent style={[styles.floating, { bottom: bottomInset }]}>{floating}</BarContent>
      )}
    </View>
  );
}

function BarContent({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <View style={[COLUMN_STYLE, style]}>
      <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { zIndex: 1 },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.md },
  footer: { paddingTop: SPACING.xs, gap: SPACING.sm },
  bottomEdge: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  floating: { position: 'absolute', pointerEvents: 'box-none' },
});
