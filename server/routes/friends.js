import { MAX_MATCH_BATCH_SIZE } from '@quickfire/domain';
import { z } from 'zod';
import { idParamsSchema, sha256Schema } from '../schemas/fields.js';

const matchSchema = z.object({ hashes: z.array(sha256Schema).max(MAX_MATCH_BATCH_SIZE) });

export async function registerFriendRoutes(app) {
  const { friends, contactMatch } = app.services;

  app.get('/friends', async ({ user }) => ({ friends: await friends.listFriends(user.id) }));

  app.delete('/friends/:id', async ({ user, params }, reply) => {
    await friends.removeFriend(user.id, idParamsSchema.parse(params).id);
    return reply.code(204).send();
  });

  app.post('/friends/match', async ({ user, body }) => ({
    users: await contactMatch.matchUsers(user.id, matchSchema.parse(body).hashes),
  }));
}
