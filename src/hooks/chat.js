import { useQuery } from '@tanstack/react-query';
import { useAccount } from 'context/AccountContext';
import { useServices } from 'context/ServicesContext';
import { pullNewestMessages, pullOlderMessages } from 'sync/messages';

/** The stored thread: `{ messages, hasOlderMessages, unreadReplyId }`. */
export function useThreadQuery() {
  const { storage } = useAccount();
  return useQuery({
    queryKey: ['messages'],
    async queryFn() {
      const messages = await storage.messages.listMessages();
      const lastReplyId = messages.findLast(({ fromTrainer }) => fromTrainer)?.id ?? null;
      const lastReadReplyId = await storage.deviceValues.getValue('lastReadReplyId');
      return {
        messages,
        hasOlderMessages: Boolean(await storage.deviceValues.getValue('hasOlderMessages')),
        unreadReplyId: lastReplyId === lastReadReplyId ? null : lastReplyId,
      };
    },
  });
}

/**
 * Pulls new messages into the stored thread, every `intervalMs` while `isEnabled`. The last pull's
 * failure is `data.error`, which unlike a query error stays set while the next pull runs.
 */
export function useMessagePolling({ isEnabled, intervalMs }) {
  const account = useAccount();
  return useQuery({
    queryKey: ['server', 'messages'],
    async queryFn() {
      try {
        await pullNewestMessages(account);
      } catch (error) {
        return { error };
      }
      await account.invalidateQueries('messages');
      return { error: null };
    },
    enabled: isEnabled,
    refetchInterval: intervalMs,
    staleTime: 0,
  });
}

export function useChatActions() {
  const { clock, crypto } = useServices();
  const account = useAccount();
  const { storage, schedulers, invalidateQueries } = account;

  async function queueMessage(message) {
    await storage.messages.saveMessages([message], 'sending');
    await invalidateQueries('messages');
    schedulers.messages.requestRun();
  }

  return {
    sendMessage: (body) =>
      queueMessage({
        id: crypto.createId(),
        fromTrainer: false,
        body,
        sentAt: new Date(clock.getNowMs()).toISOString(),
      }),
    retryMessage: queueMessage,
    async loadOlderMessages() {
      await pullOlderMessages(account);
      await invalidateQueries('messages');
    },
    async markReplyRead(replyId) {
      await storage.deviceValues.setValue('lastReadReplyId', replyId);
      await invalidateQueries('messages');
    },
  };
}
