export const USER_COLUMNS = `users.id, users.email, users.username, users.avatar_id AS "avatarId",
  users.phone_hash AS "phoneHash", users.sync_sequence AS "syncSequence"`;

const SELECT_USERS = `SELECT ${USER_COLUMNS} FROM users`;

export function createUserRepository({ query, queryOne }) {
  return {
    findById: (id) => queryOne(`${SELECT_USERS} WHERE id = $1`, [id]),

    findByEmail: (email) => queryOne(`${SELECT_USERS} WHERE email = $1`, [email]),

    findByUsername: (username) => queryOne(`${SELECT_USERS} WHERE username = $1`, [username]),

    listByIds: (ids) => query(`${SELECT_USERS} WHERE id = ANY($1)`, [ids]),

    listByContactHashes: ({ emailHashes, phoneHashes }) =>
      query(`${SELECT_USERS} WHERE email_hash = ANY($1) OR phone_hash = ANY($2)`, [
        emailHashes,
        phoneHashes,
      ]),

    /** Returns the user, or null if `username` is taken. */
    insert: ({ id, email, emailHash, username }) =>
      queryOne(
        `INSERT INTO users (id, email, email_hash, username) VALUES ($1, $2, $3, $4)
         ON CONFLICT (username) DO NOTHING RETURNING ${USER_COLUMNS}`,
        [id, email, emailHash, username],
      ),

    update: ({ id, username, phoneHash }) =>
      query('UPDATE users SET username = $2, phone_hash = $3 WHERE id = $1', [
        id,
        username,
        phoneHash,
      ]),

    updateSyncSequence: (id, syncSequence) =>
      query('UPDATE users SET sync_sequence = $2 WHERE id = $1', [id, syncSequence]),

    /** Cascades to every row that references the user, and detaches the user's tokens. */
    delete: (id) => query('DELETE FROM users WHERE id = $1', [id]),
  };
}
