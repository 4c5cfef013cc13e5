import { z } from 'zod';
import { emailSchema, signInCodeSchema } from '../schemas/fields.js';
import { getBearerToken } from './bearerToken.js';

const codeRequestSchema = z.object({ email: emailSchema });
const verificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });
const platformSignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().min(1),
});

export async function registerSignInRoutes(app) {
  const { signIn } = app.services;

  app.post('/auth/code', { config: { rateLimit: {} } }, async (request, reply) => {
    await signIn.sendCode(codeRequestSchema.parse(request.body).email);
    return reply.code(204).send();
  });

  app.post('/auth/verify', { config: { rateLimit: {} } }, async (request) =>
    signIn.signInWithCode(verificationSchema.parse(request.body)),
  );

  app.post('/auth/platform', { config: { rateLimit: {} } }, async (request) =>
    signIn.signInWithIdentityToken(platformSignInSchema.parse(request.body)),
  );
}

export async function registerSignOutRoute(app) {
  app.post('/auth/logout', async (request, reply) => {
    await app.services.memberTokens.revokeToken(getBearerToken(request));
    return reply.code(204).send();
  });
}
