// Responses that a repeated request would get again.
const PERMANENT_ERROR_CODES = ['membership_required', 'invalid_input'];

/** Sends the unsent messages in order. Their ids make a repeated request harmless. */
export async function pushUnsentMessages({ api, storage, onMessagesChanged }) {
  async function saveMessages(messages, state) {
    await storage.messages.saveMessages(messages, state);
    await onMessagesChanged();
  }

  const unsentMessages = (await storage.messages.listMessages()).filter(
    ({ state }) => state !== 'sent',
  );
  try {
    for (const message of unsentMessages) {
      await saveMessages([await api.chat.sendMessage(message)], 'sent');
    }
  } catch (error) {
    await saveMessages(unsentMessages, 'failed');
    if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
  }
}

export async function pullNewestMessages({ api, storage }) {
  const { messages, hasMore } = await api.chat.listMessages();
  const lastPulledId = await storage.deviceValues.getValue('lastPulledMessageId');
  if (messages.length === 0 || messages.at(-1).id === lastPulledId) return;

  // Without an overlap, messages may be missing between the stored ones and this page.
  if (!messages.some(({ id }) => id === lastPulledId)) {
    await storage.messages.deleteSentMessagesBefore(messages[0].sentAt);
    await storage.deviceValues.setValue('hasOlderMessages', hasMore);
  }
  await storage.messages.saveMessages(messages, 'sent');
  await storage.deviceValues.setValue('lastPulledMessageId', messages.at(-1).id);
}

export async function pullOlderMessages({ api, storage }) {
  if (!(await storage.deviceValues.getValue('hasOlderMessages'))) return;
  const [oldestMessage] = await storage.messages.listMessages();
  const { messages, hasMore } = await api.chat.listMessages(oldestMessage.id);
  await storage.messages.saveMessages(messages, 'sent');
  await storage.deviceValues.setValue('hasOlderMessages', hasMore);
}
