import { useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SPRING, useIsTextLarge } from '../../theme';
import { Collapsible } from './Collapsible';

interface SectionCardProps {
  /** The section's name for screen readers. */
  label: string;
  /** Defaults to `label`. */
  title?: string;
  subtitle: string;
  /** Shown in place of a `subtitle` that would repeat the expanded content. */
  expandedSubtitle?: string;
  leading: ReactNode;
  isInitiallyExpanded?: boolean;
  /** Expands the card, which stays expanded after the request ends. */
  isExpansionRequested?: boolean;
  children: ReactNode;
}

export function SectionCard({
  label,
  title = label,
  subtitle,
  expandedSubtitle = subtitle,
  leading,
  isInitiallyExpanded = false,
  isExpansionRequested = false,
  children,
}: SectionCardProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isTextLarge = useIsTextLarge();
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withSpring(isExpanded ? '180deg' : '0deg', SPRING.slide) }],
  }));

  if (isExpansionRequested && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Card>
      <Row
        title={title}
        titleVariant="bodyStrong"
        subtitle={isExpanded ? expandedSubtitle : subtitle}
        lineCount={isTextLarge ? 2 : 1}
        aria-label={[...new Set([label, title, subtitle])].join(', ')}
        aria-expanded={isExpanded}
        leading={leading}
        trailing={
          <Animated.View style={chevronStyle}>
            <Icon name="chevron-down" size="medium" color="mutedText" />
          </Animated.View>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <Collapsible isExpanded={isExpanded}>
        <Divider />
        {children}
      </Collapsible>
    </Card>
  );
}
