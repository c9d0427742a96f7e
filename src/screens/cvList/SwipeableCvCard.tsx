import { memo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { MAX_FONT_SCALE, RADIUS, SPACING, SPRING, useColors, type ColorRole } from '../../theme';
import { CvCard, type CvCardProps } from './CvCard';

const ACTION_WIDTH = 76;
const OVERSHOOT_FRICTION = 8;

interface SwipeableCvCardProps extends Omit<CvCardProps, 'isSwiped'> {
  /** Shared by the list's cards, so that only one is open and a scroll can close it. */
  openSwipeableRef: RefObject<SwipeableMethods | null>;
}

function CardWithActions({ openSwipeableRef, ...cardProps }: SwipeableCvCardProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { record, actions } = cardProps;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons exist only during a swipe: they would show at the card's rounded corners.
  const [isSwiped, setIsSwiped] = useState(false);

  function handleSwipeStart() {
    if (openSwipeableRef.current !== swipeableRef.current) {
      openSwipeableRef.current?.close();
    }
    openSwipeableRef.current = swipeableRef.current;
    setIsSwiped(true);
  }

  function runAction(action: typeof actions.copyCv) {
    swipeableRef.current?.close();
    void action(record);
  }

  function renderActions() {
    return (
      <View style={styles.actions}>
        {isSwiped && (
          <>
            <SwipeAction
              icon="copy-outline"
              label={t('cvList.actions.duplicate')}
              color="text"
              backgroundColor="track"
              onPress={() => runAction(actions.copyCv)}
            />
            <SwipeAction
              icon="trash-outline"
              label={t('common.delete')}
              color="onDanger"
              backgroundColor="danger"
              onPress={() => runAction(actions.confirmDeletion)}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      animationOptions={SPRING.slide}
      overshootFriction={OVERSHOOT_FRICTION}
      containerStyle={styles.container}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={() => haptics.playEffect('impact')}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <CvCard {...cardProps} isSwiped={isSwiped} />
    </Swipeable>
  );
}

export const SwipeableCvCard = memo(CardWithActions);

interface SwipeActionProps {
  icon: IconName;
  label: string;
  color: ColorRole;
  backgroundColor: ColorRole;
  onPress: () => void;
}

function SwipeAction({ icon, label, color, backgroundColor, onPress }: SwipeActionProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: {
    width: 2 * (ACTION_WIDTH + SPACING.sm),
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
