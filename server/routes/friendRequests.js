import { z } from 'zod';
import { idParamsSchema, usernameSchema } from '../schemas/fields.js';

const requestSchema = z.object({ username: usernameSchema });
const answerSchema = z.object({ status: z.enum(['accepted', 'declined']) });

export async function registerFriendRequestRoutes(app) {
  const { friendRequests } = app.services;

  app.get('/friends/requests', async ({ user }) => friendRequests.listRequests(user.id));

  app.post('/friends/requests', async ({ user, body }, reply) => {
    const { username } = requestSchema.parse(body);
    const friendRequest = await friendRequests.sendRequest(user.id, username);
    return reply.code(201).send(friendRequest);
  });

  app.patch('/friends/requests/:id', async ({ user, params, body }) => {
    const { id } = idParamsSchema.parse(params);
    const { status } = answerSchema.parse(body);
    await friendRequests.answerRequest(user.id, { id, status });
    return { id, status };
  });

  app.delete('/friends/requests/:id', async ({ user, params }, reply) => {
    await friendRequests.cancelRequest(user.id, idParamsSchema.parse(params).id);
    return reply.code(204).send();
  });
}
