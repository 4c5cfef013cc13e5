import { fastifyMultipart } from '@fastify/multipart';
import { ApiError } from '../errors.js';
import { idParamsSchema } from '../schemas/fields.js';

const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

async function readAvatarUpload(request) {
  try {
    const file = await request.file();
    if (file?.fieldname === 'avatar') return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('image_too_large', `avatar: Expected at most ${MAX_UPLOAD_BYTES} bytes`);
    }
    throw new ApiError('invalid_input', 'body: Expected well-formed multipart/form-data');
  }
  throw new ApiError('invalid_input', 'avatar: Expected a file');
}

export async function registerAvatarUploadRoute(app) {
  app.register(fastifyMultipart, { limits: { fileSize: MAX_UPLOAD_BYTES, parts: 1 } });

  app.put('/me/avatar', async (request) => {
    const upload = await readAvatarUpload(request);
    return { avatarUrl: await app.services.avatars.replaceAvatar(request.user.id, upload) };
  });
}

export async function registerAvatarImageRoute(app) {
  app.get('/avatars/:id', async ({ params }, reply) => {
    const image = await app.services.avatars.getImage(idParamsSchema.parse(params).id);
    return reply
      .type('image/jpeg')
      .header('cache-control', 'private, max-age=31536000, immutable')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(image);
  });
}
