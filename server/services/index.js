import { createAccountService } from './accounts.js';
import { createAvatarService } from './avatars.js';
import { createChatService } from './chat.js';
import { createContactMatchService } from './contactMatch.js';
import { createEntitlementService } from './entitlements.js';
import { createFriendRequestService } from './friendRequests.js';
import { createFriendService } from './friends.js';
import { createHealthService } from './health.js';
import { createMemberTokenService } from './memberTokens.js';
import { createSignInService } from './signIn.js';
import { createSyncService } from './sync.js';
import { createTrainerAuthService } from './trainerAuth.js';
import { createTrainerInboxService } from './trainerInbox.js';

/** The services hold the rules, which are the same for every set of repositories. */
export function createServices(dependencies) {
  const memberTokens = createMemberTokenService(dependencies);
  return {
    accounts: createAccountService(dependencies),
    avatars: createAvatarService(dependencies),
    chat: createChatService(dependencies),
    contactMatch: createContactMatchService(dependencies),
    entitlements: createEntitlementService(dependencies),
    friendRequests: createFriendRequestService(dependencies),
    friends: createFriendService(dependencies),
    health: createHealthService(dependencies),
    memberTokens,
    signIn: createSignInService({ ...dependencies, memberTokens }),
    sync: createSyncService(dependencies),
    trainerAuth: createTrainerAuthService(dependencies),
    trainerInbox: createTrainerInboxService(dependencies),
  };
}
