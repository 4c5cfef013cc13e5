import { z } from 'zod';
import { ApiError } from '../../server/errors.js';
import { emailSchema } from '../../server/schemas/fields.js';

const loginSchema = z.object({ email: emailSchema });
const codeQuerySchema = loginSchema.partial();

export async function registerDevSignInRoutes(app, { mailer }) {
  app.post('/dev/login', async ({ body }) =>
    app.services.signIn.signInWithVerifiedEmail(loginSchema.parse(body).email),
  );

  app.get('/dev/code', async ({ query }) => {
    const mail = mailer.findLatestMail(codeQuerySchema.parse(query).email);
    if (!mail) throw new ApiError('not_found', 'No sign-in code was sent');
    return mail;
  });
}
