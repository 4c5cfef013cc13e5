import { z } from 'zod';
import { messageBodySchema, uuidSchema } from '../schemas/fields.js';

export const chatQuerySchema = z.object({ before: uuidSchema.optional() });
const messageSchema = z.object({ id: uuidSchema, body: messageBodySchema });

export async function registerChatRoutes(app) {
  const { chat } = app.services;

  app.get('/chat', async ({ user, query }) =>
    chat.listMessages(user.id, chatQuerySchema.parse(query).before),
  );

  app.post('/chat', async ({ user, body }) =>
    chat.postMessage(user.id, { ...messageSchema.parse(body), fromTrainer: false }),
  );
}
