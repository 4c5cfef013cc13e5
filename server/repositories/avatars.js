export function createAvatarRepository({ query, queryOne }) {
  return {
    findById: (id) =>
      queryOne('SELECT avatar_image AS image FROM users WHERE avatar_id = $1', [id]),

    upsert: ({ userId, id, image }) =>
      query('UPDATE users SET avatar_id = $2, avatar_image = $3 WHERE id = $1', [
        userId,
        id,
        image,
      ]),
  };
}
