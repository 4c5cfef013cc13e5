import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createChatApi } from './chat';
import { createRequestSender } from './client';
import { createFriendsApi } from './friends';
import { createSyncApi } from './sync';

/** The result is bound to `options.token` for its lifetime. */
export function createApi(options) {
  const sendRequest = createRequestSender(options);
  return {
    account: createAccountApi(sendRequest),
    auth: createAuthApi(sendRequest),
    chat: createChatApi(sendRequest),
    friends: createFriendsApi(sendRequest),
    sync: createSyncApi(sendRequest),
  };
}
