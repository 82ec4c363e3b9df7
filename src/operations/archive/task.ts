import type { TBytes } from '@/device/archiveFiles/IArchiveFiles';
import { sha256 } from '@/device/crypto';
import { logFailure } from '@/device/log';
import { MEGABYTE } from '@/lib/constants/archive';
import type { WORDING } from '@/lib/constants/wording';
import type { TFileFacts } from '@/utils/archive/archiveSchema';

// Enough at once to keep the disk busy; few enough that memory stays flat.
const BATCH_FILES = 64;
const BATCH_BYTES = 8 * MEGABYTE;

export interface IProgress {
  stage: keyof typeof WORDING.archive.stages;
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

/** Works through files a few at a time. Nothing is still under way when it fails. */
export const forEachFile = async <TFile extends { bytes: number }>(
  task: ITask,
  stage: IProgress['stage'],
  files: TFile[],
  work: (file: TFile) => Promise<void>
): Promise<void> => {
  let batch: Promise<void>[] = [];
  let bytes = 0;
  for (const [index, file] of files.entries()) {
    batch.push(work(file));
    bytes += file.bytes;
    if (batch.length < BATCH_FILES && bytes < BATCH_BYTES && index < files.length - 1) continue;
    await Promise.allSettled(batch);
    await Promise.all(batch);
    throwIfStopped(task);
    task.onProgress({ stage, fraction: (index + 1) / files.length });
    batch = [];
    bytes = 0;
  }
};

export const getFileFacts = async (content: TBytes): Promise<TFileFacts> => ({
  bytes: content.length,
  sha256: Array.from(new Uint8Array(await sha256(content)), (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('')
});

/** A failure to tidy must not hide the outcome. The next sweep takes what is left. */
export const tidyUp = (work: () => Promise<void>): Promise<void> =>
  work().catch((error) => logFailure('Deleting temporary files', error));
