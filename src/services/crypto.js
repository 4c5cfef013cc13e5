import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export function createCrypto() {
  return {
    createId: () => randomUUID(),
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
