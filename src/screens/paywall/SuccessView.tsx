import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { TEMPLATE_IDS } from '../../cv/templates';
import { RADIUS, SIZE, SPACING, useThemedStyles, type Colors } from '../../theme';
import { PaywallFan } from './PaywallFan';
import { PaywallLayout } from './PaywallLayout';

const CONTINUE_DELAY_MS = 1500;

interface SuccessViewProps {
  /** An action waits for the Paywall to close, so the view closes without a tap. */
  isActionPending: boolean;
  onClose: () => void;
}

export function SuccessView({ isActionPending, onClose }: SuccessViewProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const closeView = useEffectEvent(onClose);

  useEffect(() => {
    if (!isActionPending) {
      return undefined;
    }
    const timer = setTimeout(() => closeView(), CONTINUE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActionPending]);

  return (
    <PaywallLayout footer={<Button label={t('paywall.success.continue')} onPress={onClose} />}>
      <EmptyState
        illustration={
          <View style={styles.illustration}>
            <PaywallFan tier="pro" />
            <Animated.View entering={ZoomIn.springify()} style={styles.check}>
              <Icon name="checkmark" size="large" color="canvas" />
            </Animated.View>
          </View>
        }
        title={t('paywall.success.title')}
        message={t('paywall.success.message', { templateCount: TEMPLATE_IDS.length })}
      />
    </PaywallLayout>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    illustration: { alignSelf: 'stretch', alignItems: 'center' },
    check: {
      width: SIZE.button + SPACING.sm,
      height: SIZE.button + SPACING.sm,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: -SIZE.button,
      borderRadius: RADIUS.pill,
      borderWidth: SPACING.xs,
      borderColor: colors.canvas,
      backgroundColor: colors.success,
    },
  });
}
