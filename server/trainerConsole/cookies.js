export const TOKEN_COOKIE_NAME = 'trainer_token';

export function getCookieOptions({ publicUrl }) {
  return {
    path: '/trainer',
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
  };
}
