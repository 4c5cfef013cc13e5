import { captureLongestNames, captureOfflineStates } from './edgeCaseFlows.js';
import { captureFreeMember, captureSignIn } from './freeMemberFlows.js';
import { captureChat, capturePlayer, captureSubscriber } from './subscriberFlows.js';

export const FLOWS = {
  signIn: captureSignIn,
  freeMember: captureFreeMember,
  subscriber: captureSubscriber,
  player: capturePlayer,
  chat: captureChat,
  offline: captureOfflineStates,
  longestNames: captureLongestNames,
};
