import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = async (algorithm, bytes) =>
  new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
