import { USER_COLUMNS } from './users.js';

export function createIdentityRepository({ query, queryOne }) {
  return {
    findUser: ({ provider, subject }) =>
      queryOne(
        `SELECT ${USER_COLUMNS} FROM identities JOIN users ON users.id = user_id
         WHERE provider = $1 AND subject = $2`,
        [provider, subject],
      ),

    insert: ({ provider, subject, userId }) =>
      query('INSERT INTO identities (provider, subject, user_id) VALUES ($1, $2, $3)', [
        provider,
        subject,
        userId,
      ]),
  };
}
