import { fastifyMultipart } from '@fastify/multipart';
import { ApiError } from '../errors.js';
import { idParamsSchema } from '../schemas/fields.js';

const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

/** Reads the whole body, because an unread part stalls the next request on its connection. */
async function readAvatarUpload(request) {
  let upload;
  try {
    for await (const part of request.files()) {
      const bytes = await part.toBuffer();
      if (part.fieldname === 'avatar') upload = { bytes, isTruncated: part.file.truncated };
    }
  } catch {
    throw new ApiError('invalid_input', 'body: Expected multipart/form-data with one file');
  }
  if (!upload) throw new ApiError('invalid_input', 'avatar: Expected a file');
  if (upload.isTruncated) {
    throw new ApiError('image_too_large', `avatar: Expected at most ${MAX_UPLOAD_BYTES} bytes`);
  }
  return upload.bytes;
}

export async function registerAvatarUploadRoute(app) {
  app.register(fastifyMultipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, parts: 1 },
    throwFileSizeLimit: false,
  });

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
