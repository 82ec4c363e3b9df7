import type { TBytes } from '@/device/archiveFiles/IArchiveFiles';
import { sha256 } from '@/device/crypto';
import { MEGABYTE } from '@/lib/constants/archive';
import type { WORDING } from '@/lib/constants/wording';
import type { TFileFacts } from '@/utils/archive/archiveSchema';

// Enough at once to keep the disk busy; few enough that memory stays flat.
const BATCH_FILES = 200;
const BATCH_BYTES = 8 * MEGABYTE;

export interface IProgress {
  activity: keyof typeof WORDING.archive.activities;
  /** From 0 to 1, where it is known. */
  fraction?: number;
}

/** How a long export or import is watched and stopped. */
export interface ITask {
  onProgress: (progress: IProgress) => void;
  signal: AbortSignal;
}

export const throwIfStopped = ({ signal }: ITask): void => {
  if (signal.aborted) throw new Error('Stopped');
};

export const forEachBatch = async <TFile extends { bytes: number }>(
  task: ITask,
  activity: IProgress['activity'],
  files: TFile[],
  work: (batch: TFile[]) => Promise<void>
): Promise<void> => {
  let start = 0;
  let bytes = 0;
  for (const [index, file] of files.entries()) {
    const end = index + 1;
    bytes += file.bytes;
    if (end - start < BATCH_FILES && bytes < BATCH_BYTES && end < files.length) continue;
    throwIfStopped(task);
    task.onProgress({ activity, fraction: start / files.length });
    await work(files.slice(start, end));
    start = end;
    bytes = 0;
  }
};

export const getFileFacts = async (content: TBytes): Promise<TFileFacts> => ({
  bytes: content.length,
  sha256: Array.from(new Uint8Array(await sha256(content)), (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('')
});
