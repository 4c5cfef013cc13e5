import { randomUUID } from 'node:crypto';
import { parseMessageBody } from '@quickfire/domain';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { chatQuerySchema } from '../routes/chat.js';
import { idParamsSchema, uuidSchema } from '../schemas/fields.js';
import { TOKEN_COOKIE_NAME } from './cookies.js';
import { renderPage } from './renderPage.js';

const inboxQuerySchema = z.object({ page: z.coerce.number().int().min(1).default(1) });
const replyFormSchema = z.object({ messageId: uuidSchema, draft: z.string() });

export async function registerThreadRoutes(app) {
  const { chat, trainerAuth, trainerInbox } = app.services;

  async function renderThreadPage(reply, { member, before, draft = '', fieldError }) {
    const page = await chat.listMessages(member.id, before);
    // The form carries the reply's id, so submitting it twice stores one message.
    const messageId = randomUUID();
    return renderPage(reply, 'thread', { ...page, member, before, messageId, draft, fieldError });
  }

  app.addHook('preHandler', async ({ cookies, method }, reply) => {
    const trainerEmail = await trainerAuth.findTrainerEmail(cookies[TOKEN_COOKIE_NAME] ?? '');
    if (!trainerEmail && method === 'POST') {
      throw new ApiError('unauthorized', `The ${TOKEN_COOKIE_NAME} cookie is missing or expired`);
    }
    if (!trainerEmail) return reply.redirect('/trainer/sign-in', 303);
    reply.locals.trainerEmail = trainerEmail;
  });

  app.get('/', async ({ query }, reply) => {
    const { page: pageNumber } = inboxQuerySchema.parse(query);
    const inbox = await trainerInbox.listThreads(pageNumber);
    if (inbox.threads.length === 0 && pageNumber > 1) return reply.redirect('/trainer', 303);
    return renderPage(reply, 'inbox', { ...inbox, pageNumber });
  });

  app.get('/threads/:id', async ({ params, query }, reply) => {
    const member = await trainerInbox.getMemberSummary(idParamsSchema.parse(params).id);
    return renderThreadPage(reply, { member, before: chatQuerySchema.parse(query).before });
  });

  app.post('/threads/:id', async (request, reply) => {
    const member = await trainerInbox.getMemberSummary(idParamsSchema.parse(request.params).id);
    const { messageId, draft } = replyFormSchema.parse(request.body);
    const { body, error: fieldError } = parseMessageBody(draft);
    if (fieldError) return renderThreadPage(reply.code(400), { member, draft, fieldError });
    await chat.postMessage(member.id, { id: messageId, body, fromTrainer: true });
    return reply.redirect(`/trainer/threads/${member.id}#message-${messageId}`, 303);
  });
}
