import { FEATURES, isLocked } from '@quickfire/domain';
import { ApiError } from '../errors.js';
import { readEntitlement } from './entitlements.js';
import { runUserTransaction } from './transactions.js';

const PAGE_SIZE = 50;

function presentMessage({ id, fromTrainer, body, sentAt }) {
  return { id, fromTrainer, body, sentAt: sentAt.toISOString() };
}

async function assertChatUnlocked(transaction, { userId, nowMs }) {
  const entitlement = await readEntitlement(transaction, { userId, nowMs });
  if (isLocked(FEATURES.trainerChat, { isSubscriber: entitlement.active })) {
    throw new ApiError('membership_required', 'Posting a message requires an active entitlement');
  }
}

export function createChatService({ repositories, clock }) {
  async function getMessageSequence(userId, messageId) {
    const message = await repositories.messages.findById(userId, messageId);
    if (!message) throw new ApiError('not_found', 'before: No such message');
    return message.sequence;
  }

  /** Returns the newest page, or the page before `beforeMessageId`, with the oldest first. */
  async function listMessages(userId, beforeMessageId) {
    const messages = await repositories.messages.listBeforeSequence({
      userId,
      sequence: beforeMessageId ? await getMessageSequence(userId, beforeMessageId) : null,
      limit: PAGE_SIZE + 1,
    });
    return {
      messages: messages.slice(0, PAGE_SIZE).reverse().map(presentMessage),
      hasMore: messages.length > PAGE_SIZE,
    };
  }

  /** Adds a message to the thread of `userId`. A repeated `id` returns the stored message. */
  function postMessage(userId, { id, body, fromTrainer }) {
    return runUserTransaction(repositories, { userId }, async (transaction) => {
      const storedMessage = await transaction.messages.findById(userId, id);
      if (storedMessage) return presentMessage(storedMessage);
      const nowMs = clock.getNowMs();
      if (!fromTrainer) await assertChatUnlocked(transaction, { userId, nowMs });
      const message = { userId, id, fromTrainer, body, sentAt: new Date(nowMs) };
      await transaction.messages.insert(message);
      return presentMessage(message);
    });
  }

  return { listMessages, postMessage };
}
