import { ApiError } from '../errors.js';

export function getBearerToken(request) {
  const match = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
  if (!match) throw new ApiError('unauthorized', 'Authorization: Expected "Bearer <token>"');
  return match[1];
}

/** Sets `request.user` for every route of `app`, before the request's body is read. */
export function requireBearerToken(app) {
  app.decorateRequest('user', null);
  app.addHook('preParsing', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.user = await app.services.memberTokens.authenticateToken(getBearerToken(request));
  });
}
