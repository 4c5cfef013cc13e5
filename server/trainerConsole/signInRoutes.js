import { SIGN_IN_CODE_LIFETIME_MINUTES, parseEmail, parseSignInCode } from '@quickfire/domain';
import { z } from 'zod';
import { prepareErrorReply } from '../errorHandler.js';
import { emailSchema } from '../schemas/fields.js';
import { TRAINER_TOKEN_LIFETIME_MS } from '../services/trainerAuth.js';
import { TOKEN_COOKIE_NAME, getCookieOptions } from './cookies.js';
import { renderPage } from './renderPage.js';

const FIELD_ERRORS_BY_CODE = {
  invalid_code: 'That code is wrong or has expired.',
  rate_limited: 'Too many codes were requested. Try again later.',
  mail_unavailable: 'The code couldn’t be sent. Try again.',
};

const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = z.object({ email: emailSchema, code: z.string() });

/** Sets the status of `reply` and returns the text for the field. Rethrows any other `error`. */
function prepareFieldError(error, reply) {
  if (!FIELD_ERRORS_BY_CODE[error.code]) throw error;
  prepareErrorReply(error, reply);
  return FIELD_ERRORS_BY_CODE[error.code];
}

function renderCodePage(reply, data) {
  return renderPage(reply, 'code', { ...data, lifetimeMinutes: SIGN_IN_CODE_LIFETIME_MINUTES });
}

export async function registerSignInRoutes(app) {
  const { trainerAuth } = app.services;
  const cookieOptions = getCookieOptions(app.config);

  app.get('/sign-in', async (request, reply) => renderPage(reply, 'signIn', { email: '' }));

  app.post('/sign-in', { config: { rateLimit: {} } }, async ({ body }, reply) => {
    const form = emailFormSchema.parse(body);
    const { email, error: fieldError } = parseEmail(form.email);
    if (fieldError) return renderPage(reply.code(400), 'signIn', { ...form, fieldError });
    try {
      await trainerAuth.sendCode(email);
    } catch (error) {
      return renderPage(reply, 'signIn', { email, fieldError: prepareFieldError(error, reply) });
    }
    return renderCodePage(reply, { email });
  });

  app.get('/verify', async (request, reply) => reply.redirect('/trainer', 303));

  app.post('/verify', { config: { rateLimit: {} } }, async ({ body }, reply) => {
    const { email, code: typedCode } = codeFormSchema.parse(body);
    const { code, error: fieldError } = parseSignInCode(typedCode);
    if (fieldError) return renderCodePage(reply.code(400), { email, fieldError });
    try {
      const token = await trainerAuth.signInWithCode({ email, code });
      const maxAge = TRAINER_TOKEN_LIFETIME_MS / 1000;
      reply.setCookie(TOKEN_COOKIE_NAME, token, { ...cookieOptions, maxAge });
    } catch (error) {
      return renderCodePage(reply, { email, fieldError: prepareFieldError(error, reply) });
    }
    return reply.redirect('/trainer', 303);
  });

  app.post('/sign-out', async ({ cookies }, reply) => {
    await trainerAuth.revokeToken(cookies[TOKEN_COOKIE_NAME] ?? '');
    return reply.clearCookie(TOKEN_COOKIE_NAME, cookieOptions).redirect('/trainer/sign-in', 303);
  });
}
