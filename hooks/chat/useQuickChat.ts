import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeReply, joinMessages, type ChatExchange } from '@/domain/chat/conversation';
import { useApiClient } from '@/hooks/api/useApiClient';
import { requestDraft } from '@/services/api/assistant';
import { getErrorMessage, hasStatus } from '@/services/api/errors';

interface QuickChat {
  exchanges: ChatExchange[];
  isWaiting: boolean;
  /** Why the last message got no reply, unless the quota is the reason. */
  errorMessage: string | undefined;
  /** Undefined until the server has answered. */
  remainingMessageCount: number | undefined;
  sendMessage: (message: string) => void;
  retryMessage: () => void;
}

/** Holds one conversation in memory. The server keeps none, so each request repeats all messages. */
export function useQuickChat(): QuickChat {
  const api = useApiClient();
  const [exchanges, setExchanges] = useState<ChatExchange[]>([]);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (sentExchanges: ChatExchange[]) => requestDraft(api, joinMessages(sentExchanges)),
    onSuccess: (reply, sentExchanges) => {
      // iOS has no live regions.
      AccessibilityInfo.announceForAccessibility(describeReply(reply));
      const lastIndex = sentExchanges.length - 1;
      setExchanges(
        sentExchanges.map((exchange, index) =>
          index === lastIndex ? { ...exchange, reply } : exchange,
        ),
      );
    },
  });

  function sendMessage(message: string): void {
    const newExchanges = [...exchanges, { message: message.trim() }];
    setExchanges(newExchanges);
    mutate(newExchanges);
  }

  const isOverQuota = hasStatus(error, 429);
  const lastReply = exchanges.findLast(({ reply }) => reply)?.reply;
  return {
    exchanges,
    isWaiting: isPending,
    errorMessage: error && !isOverQuota ? getErrorMessage(error) : undefined,
    remainingMessageCount: isOverQuota ? 0 : lastReply?.remainingMessageCount,
    sendMessage,
    retryMessage: () => mutate(exchanges),
  };
}
