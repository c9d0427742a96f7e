import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { COLUMN_STYLE, Screen } from '../../components/Screen';
import { SPACING } from '../../theme';

interface PaywallLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/** The close button floats over the content, so that the illustration can use the header's row. */
export function PaywallLayout({ footer, children }: PaywallLayoutProps) {
  return (
    <Screen footer={footer}>
      <View style={[COLUMN_STYLE, styles.closeRow]}>
        <BackButton kind="close" />
      </View>
      <ScrollView contentContainerStyle={[COLUMN_STYLE, styles.content]}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeRow: { position: 'absolute', top: SPACING.sm, zIndex: 1, pointerEvents: 'box-none' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
