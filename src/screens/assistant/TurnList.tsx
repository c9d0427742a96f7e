import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { COLUMN_STYLE } from '../../components/Screen';
import type { Turn } from '../../store/assistantSlice';
import { RADIUS, SPACING, useThemedStyles, type Colors } from '../../theme';
import { ReplyView } from './ReplyView';

/** The room left above a tall reply, for the last lines of the message that it answers. */
const MESSAGE_CONTEXT_HEIGHT = 96;

interface TurnListProps {
  turns: Turn[];
  onRetry: (turn: Turn) => void;
}

export function TurnList({ turns, onRetry }: TurnListProps) {
  const styles = useThemedStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const lastReplyTopRef = useRef(0);

  // The offset is clamped to the content, so a short reply shows whole and a tall one from its top.
  function scrollToLastReply() {
    scrollRef.current?.scrollTo({
      y: Math.max(0, lastReplyTopRef.current - MESSAGE_CONTEXT_HEIGHT),
    });
  }

  function handleLastReplyLayout({ nativeEvent }: LayoutChangeEvent) {
    lastReplyTopRef.current = nativeEvent.layout.y;
    scrollToLastReply();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLastReply}
      onContentSizeChange={scrollToLastReply}
      contentContainerStyle={styles.content}
    >
      {turns.map(turn => (
        <Fragment key={turn.id}>
          <View style={styles.bubble}>
            <AppText selectable color="onBubble">
              {turn.userText}
            </AppText>
          </View>
          <View
            onLayout={turn === turns.at(-1) ? handleLastReplyLayout : undefined}
            style={styles.reply}
          >
            <ReplyView reply={turn.reply} onRetry={() => onRetry(turn)} />
          </View>
        </Fragment>
      ))}
    </ScrollView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    content: { ...COLUMN_STYLE, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
    bubble: {
      maxWidth: '85%',
      alignSelf: 'flex-end',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.page,
      backgroundColor: colors.bubble,
    },
    reply: { marginTop: SPACING.md, marginBottom: SPACING.lg },
  });
}
