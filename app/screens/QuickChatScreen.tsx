import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { ChatComposer } from '@/components/chat/ChatComposer';
import { ChatMessages } from '@/components/chat/ChatMessages';
import { ChatOfflineState, ChatUnavailableNotice } from '@/components/chat/ChatNotices';
import { ConfirmLeaveSheet } from '@/components/ui/ConfirmLeaveSheet';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { countExcessLength, joinMessages, type ChatDraft } from '@/domain/chat/conversation';
import { formatCount } from '@/domain/labels';
import { useQuickChat } from '@/hooks/chat/useQuickChat';
import { useIsOnline } from '@/hooks/device/useIsOnline';

export function QuickChatScreen({ navigation }: RootScreenProps<'QuickChat'>): ReactElement {
  const isOnline = useIsOnline();
  const { exchanges, isWaiting, errorMessage, remainingMessageCount, sendMessage, retryMessage } =
    useQuickChat();
  const [unsentText, setUnsentText] = useState('');
  const description = joinMessages(exchanges, unsentText);

  function openForm(): void {
    navigation.replace('TicketForm', description ? { prefill: { description } } : undefined);
  }

  function acceptDraft(draft: ChatDraft): void {
    navigation.replace('TicketForm', { prefill: { ...draft, description, source: 'ai_chat' } });
  }

  function sendText(): void {
    // On a small phone the keyboard would hide the draft.
    Keyboard.dismiss();
    sendMessage(unsentText);
    setUnsentText('');
  }

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader
        title="Quick chat"
        subtitle={
          remainingMessageCount === undefined
            ? undefined
            : `${formatCount(remainingMessageCount, 'message')} left today`
        }
        onBack={navigation.goBack}
      />
      {!isOnline && exchanges.length === 0 ? (
        <ChatOfflineState onOpenForm={openForm} />
      ) : (
        <>
          <ChatMessages
            exchanges={exchanges}
            isWaiting={isWaiting}
            errorMessage={isOnline ? errorMessage : undefined}
            onRetry={retryMessage}
            onAcceptDraft={acceptDraft}
            onFillForm={openForm}
          />
          <Footer>
            {isOnline && remainingMessageCount !== 0 ? (
              <ChatComposer
                text={unsentText}
                placeholder={
                  exchanges.length === 0 ? 'Describe the problem' : 'Reply or add detail'
                }
                excessLength={countExcessLength(exchanges, unsentText)}
                isWaiting={isWaiting}
                onChangeText={setUnsentText}
                onSend={sendText}
              />
            ) : (
              <ChatUnavailableNotice
                reason={isOnline ? 'quota' : 'offline'}
                onOpenForm={openForm}
              />
            )}
          </Footer>
        </>
      )}
      <ConfirmLeaveSheet
        hasUnsavedInput={description !== ''}
        title="Leave without reporting?"
        message="No ticket has been created yet. What you wrote here will be discarded."
        confirmLabel="Discard"
      />
    </Screen>
  );
}
