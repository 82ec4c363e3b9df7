import { readFileSync, writeFileSync } from 'node:fs';

import { getPath, provider, requireSpace } from 'expo-file-system';

import { reachStep } from '../support/faults';
import { getFreeBytes } from '../support/phone';

// On iOS this is the capacity "for important usage", which counts what the system would purge.
export const getFreeDiskStorageAsync = async () => {
  if (getFreeBytes() === null) throw new Error('Cannot determine free disk capacity');
  return getFreeBytes();
};

// It reads a stream to its end, and cannot tell a pipe that broke from one that was done.
export const copyAsync = async ({ from, to }) => {
  reachStep('copy stream');
  const content = readFileSync(getPath(from)).subarray(0, provider.breaksAt);
  requireSpace(content.length);
  writeFileSync(getPath(to), content);
};
