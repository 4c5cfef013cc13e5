import { parseEmail } from '@quickfire/domain';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

const PROVIDERS = {
  apple: {
    keySetUrl: 'https://appleid.apple.com/auth/keys',
    issuer: 'https://appleid.apple.com',
    isEmailAuthoritative: () => true,
  },
  google: {
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    // An address that Google does not host can have changed owner since Google verified it.
    isEmailAuthoritative: ({ email, hd }) => email.endsWith('@gmail.com') || Boolean(hd),
  },
};

// Any other error means that the provider's keys could not be loaded.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

function getVerifiedEmail(provider, claims) {
  const isVerified = claims.email_verified === true || claims.email_verified === 'true';
  if (!isVerified || typeof claims.email !== 'string') return null;
  if (!PROVIDERS[provider].isEmailAuthoritative(claims)) return null;
  return parseEmail(claims.email).email ?? null;
}

/** Returns the `verifyIdentityToken` of createApp. It refuses a provider without audiences. */
export function createIdentityTokenVerifier({
  audiencesByProvider,
  createKeySet = createRemoteJWKSet,
}) {
  const keySets = {
    apple: createKeySet(new URL(PROVIDERS.apple.keySetUrl)),
    google: createKeySet(new URL(PROVIDERS.google.keySetUrl)),
  };

  return async function verifyIdentityToken({ provider, identityToken }) {
    const audience = audiencesByProvider[provider];
    if (audience.length === 0) return null;
    try {
      const { payload: claims } = await jwtVerify(identityToken, keySets[provider], {
        algorithms: ['RS256'],
        issuer: PROVIDERS[provider].issuer,
        audience,
        requiredClaims: ['sub', 'exp'],
      });
      return { subject: claims.sub, verifiedEmail: getVerifiedEmail(provider, claims) };
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
      throw error;
    }
  };
}
