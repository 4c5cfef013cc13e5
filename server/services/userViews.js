// The only shapes in which a user row leaves the server.

export function getAvatarUrl(avatarId, { publicUrl }) {
  return avatarId ? `${publicUrl}/avatars/${avatarId}` : null;
}

/** What other users may see. */
export function presentPublicUser({ id, username, avatarId }, config) {
  return { id, username, avatarUrl: getAvatarUrl(avatarId, config) };
}

/** Sorts by username. */
export function presentPublicUsers(users, config) {
  return users
    .map((user) => presentPublicUser(user, config))
    .sort((a, b) => (a.username < b.username ? -1 : 1));
}

/** What the account's owner may see. */
export function presentOwnUser(user, config) {
  return { ...presentPublicUser(user, config), email: user.email };
}
