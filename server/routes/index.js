import { registerAccountRoutes } from './account.js';
import { registerSignInRoutes, registerSignOutRoute } from './auth.js';
import { registerAvatarImageRoute, registerAvatarUploadRoute } from './avatars.js';
import { requireBearerToken } from './bearerToken.js';
import { registerChatRoutes } from './chat.js';
import { registerFriendRequestRoutes } from './friendRequests.js';
import { registerFriendRoutes } from './friends.js';
import { registerHealthRoute } from './health.js';
import { registerLeaderboardRoute } from './leaderboard.js';
import { registerSyncRoutes } from './sync.js';

async function registerAuthenticatedRoutes(app) {
  requireBearerToken(app);
  app.register(registerAccountRoutes);
  app.register(registerAvatarUploadRoute);
  app.register(registerChatRoutes);
  app.register(registerFriendRequestRoutes);
  app.register(registerFriendRoutes);
  app.register(registerLeaderboardRoute);
  app.register(registerSignOutRoute);
  app.register(registerSyncRoutes);
}

export async function registerApiRoutes(app) {
  app.register(registerAvatarImageRoute);
  app.register(registerHealthRoute);
  app.register(registerSignInRoutes);
  app.register(registerAuthenticatedRoutes);
}
