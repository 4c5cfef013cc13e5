const SELECT_FRIENDSHIPS = `
  SELECT id, requester_id AS "requesterId", addressee_id AS "addresseeId", status FROM friendships`;

export function createFriendshipRepository({ query, queryOne }) {
  return {
    findById: (id) => queryOne(`${SELECT_FRIENDSHIPS} WHERE id = $1`, [id]),

    listByUser: (userId) =>
      query(`${SELECT_FRIENDSHIPS} WHERE requester_id = $1 OR addressee_id = $1`, [userId]),

    insert: ({ id, requesterId, addresseeId, status }) =>
      query(
        'INSERT INTO friendships (id, requester_id, addressee_id, status) VALUES ($1, $2, $3, $4)',
        [id, requesterId, addresseeId, status],
      ),

    updateStatus: (id, status) =>
      query('UPDATE friendships SET status = $2 WHERE id = $1', [id, status]),

    delete: (id) => query('DELETE FROM friendships WHERE id = $1', [id]),
  };
}
