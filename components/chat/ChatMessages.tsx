import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { getDraft, type ChatDraft, type ChatExchange } from '@/domain/chat/conversation';

import { AssistantBubble, UserBubble } from './ChatBubble';
import { DraftCard } from './DraftCard';
import { TypingIndicator } from './TypingIndicator';

interface ChatMessagesProps {
  exchanges: ChatExchange[];
  isWaiting: boolean;
  errorMessage: string | undefined;
  onRetry: () => void;
  onAcceptDraft: (draft: ChatDraft) => void;
  onFillForm: () => void;
}

/** The conversation, scrolled to its end. Each new draft replaces the previous one. */
export function ChatMessages({
  exchanges,
  isWaiting,
  errorMessage,
  onRetry,
  onAcceptDraft,
  onFillForm,
}: ChatMessagesProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const draftExchange = exchanges.findLast(({ reply }) => getDraft(reply));
  const draft = getDraft(draftExchange?.reply);
  const lastExchange = exchanges.at(-1);
  const endsInPlainText = !!lastExchange?.reply && lastExchange !== draftExchange;

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}

      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      <AssistantBubble>What’s wrong, and where? Type it or tap the mic.</AssistantBubble>
      {exchanges.map((exchange, index) => {
        const replyText = exchange.reply?.followUp ?? exchange.reply?.text;
        return (
          <Fragment key={index}>
            <UserBubble text={exchange.message} />
            {draft && exchange === draftExchange && (
              <DraftCard draft={draft} onAccept={onAcceptDraft} />
            )}
            {!!replyText && <AssistantBubble>{replyText}</AssistantBubble>}
          </Fragment>
        );
      })}
      {isWaiting && <TypingIndicator />}
      {!!errorMessage && (
        <Banner
          tone="error"
          title="The assistant didn’t answer"
          message={errorMessage}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {(endsInPlainText || !!errorMessage) && (
        <Button
          variant="outline"
          icon="create-outline"
          label="Fill form manually"
          onPress={onFillForm}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
});
