import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../hooks/useBottomInset';
import { composerChanged, selectTurns } from '../../store/assistantSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { ChatFooter } from './ChatFooter';
import { ChatWelcome } from './ChatWelcome';
import { TurnList } from './TurnList';
import { useAssistantChat } from './useAssistantChat';

export function AssistantScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const turns = useAppSelector(selectTurns);
  const bottomInset = useBottomInset();
  const { sendMessage, retryTurn, offerPro } = useAssistantChat();
  const inputRef = useRef<TextInput>(null);

  // An example states facts that are not the user's, so it is offered for editing and not sent.
  function handleExample(text: string) {
    dispatch(composerChanged(text));
    inputRef.current?.focus();
  }

  return (
    // The keyboard covers the home indicator, so the footer's inset is taken off its height.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.sm - bottomInset}
      style={styles.fill}
    >
      <Screen
        header={
          <ScreenHeader title={t('assistant.title')} leading={<BackButton kind="collapse" />} />
        }
        footer={<ChatFooter inputRef={inputRef} onSend={sendMessage} onOfferPro={offerPro} />}
      >
        {turns.length === 0 ? (
          <ChatWelcome onExample={handleExample} />
        ) : (
          <TurnList turns={turns} onRetry={retryTurn} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
