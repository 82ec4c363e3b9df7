import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { TSha256 } from '@/utils/ballUtils';

/** Over bytes, because Android cuts a string at NUL. */
export const sha256: TSha256 = (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes);

export const createId = (): string => randomUUID();
