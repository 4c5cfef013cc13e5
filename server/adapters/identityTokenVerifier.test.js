import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SignJWT, UnsecuredJWT, createLocalJWKSet, errors, exportJWK, generateKeyPair } from 'jose';
import { createIdentityTokenVerifier } from './identityTokenVerifier.js';

const providerKeys = await generateKeyPair('RS256');
const otherKeys = await generateKeyPair('RS256');
const keySet = createLocalJWKSet({
  keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'key-1' }],
});

const COMMON_CLAIMS = {
  sub: 'subject-1',
  exp: Math.floor(Date.now() / 1000) + 3600,
  email: 'ada@example.com',
  email_verified: true,
};
const CLAIMS_BY_PROVIDER = {
  apple: { ...COMMON_CLAIMS, iss: 'https://appleid.apple.com', aud: 'com.example.app' },
  google: { ...COMMON_CLAIMS, iss: 'accounts.google.com', aud: 'web-client' },
};

function signToken(provider, claims, { privateKey = providerKeys.privateKey, kid = 'key-1' } = {}) {
  return new SignJWT({ ...CLAIMS_BY_PROVIDER[provider], ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(privateKey);
}

function verifyToken(provider, identityToken, options) {
  const verifyIdentityToken = createIdentityTokenVerifier({
    audiencesByProvider: { apple: ['com.example.app'], google: ['ios-client', 'web-client'] },
    createKeySet: () => keySet,
    ...options,
  });
  return verifyIdentityToken({ provider, identityToken });
}

it('returns the subject and the normalized address of a valid token', async () => {
  const token = await signToken('apple', { email: 'Ada@Example.com' });
  assert.deepEqual(await verifyToken('apple', token), {
    subject: 'subject-1',
    verifiedEmail: 'ada@example.com',
  });
});

const INVALID_TOKENS = {
  'a wrong signature': await signToken('apple', {}, { privateKey: otherKeys.privateKey }),
  'an unknown key id': await signToken('apple', {}, { kid: 'key-2' }),
  'a wrong issuer': await signToken('apple', { iss: 'https://accounts.google.com' }),
  'a wrong audience': await signToken('apple', { aud: 'com.example.other' }),
  'a past expiry': await signToken('apple', { exp: 1 }),
  'no expiry': await signToken('apple', { exp: undefined }),
  'no subject': await signToken('apple', { sub: undefined }),
  'no signature': new UnsecuredJWT(CLAIMS_BY_PROVIDER.apple).encode(),
  'malformed segments': 'a.b.c',
};

for (const [description, token] of Object.entries(INVALID_TOKENS)) {
  it(`refuses a token with ${description}`, async () => {
    assert.equal(await verifyToken('apple', token), null);
  });
}

for (const [provider, claims, expectedEmail] of [
  ['apple', { email_verified: 'true' }, 'ada@example.com'],
  ['apple', { email_verified: 'false' }, null],
  ['apple', { email: null }, null],
  ['google', { email: 'ada@gmail.com' }, 'ada@gmail.com'],
  ['google', { email: 'ada@example.com', hd: 'example.com' }, 'ada@example.com'],
  ['google', { email: 'ada@example.com' }, null],
]) {
  it(`returns verifiedEmail ${expectedEmail} for ${provider} ${JSON.stringify(claims)}`, async () => {
    const identity = await verifyToken(provider, await signToken(provider, claims));
    assert.equal(identity.verifiedEmail, expectedEmail);
  });
}

it('refuses a provider that has no configured audience', async () => {
  const options = { audiencesByProvider: { apple: [], google: [] } };
  assert.equal(await verifyToken('apple', await signToken('apple'), options), null);
});

it('rejects when the key set cannot be loaded', async () => {
  const options = { createKeySet: () => () => Promise.reject(new errors.JWKSTimeout()) };
  await assert.rejects(verifyToken('apple', await signToken('apple'), options), errors.JWKSTimeout);
});
