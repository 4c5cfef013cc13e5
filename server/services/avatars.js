import { randomUUID } from 'node:crypto';
import { ApiError } from '../errors.js';
import { encodeAvatarImage } from './avatarImage.js';
import { runUserTransaction } from './transactions.js';
import { getAvatarUrl } from './userViews.js';

export function createAvatarService({ repositories, config }) {
  /** Returns the avatar's URL, which is new for each upload. */
  async function replaceAvatar(userId, upload) {
    const avatar = { userId, id: randomUUID(), image: await encodeAvatarImage(upload) };
    await runUserTransaction(repositories, { userId }, ({ avatars }) => avatars.upsert(avatar));
    return getAvatarUrl(avatar.id, config);
  }

  async function getImage(avatarId) {
    const avatar = await repositories.avatars.findById(avatarId);
    if (!avatar) throw new ApiError('not_found', 'id: No such avatar');
    return avatar.image;
  }

  return { replaceAvatar, getImage };
}
