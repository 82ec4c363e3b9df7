import {
  configure,
  type FileEntry,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { getMany, setMany } from 'idb-keyval';

import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IZipItem } from '@/lib/types/IZipItem';
import { checkFileCount } from '@/utils/archive/zipLayout';

import { PHOTO_STORES } from '../photoFiles/photoStores.web';
import { createBlockWriter, ReadAheadReader } from './blockStreams.web';
import type { IPickedZip, IZipInProgress } from './IArchiveFiles';
import { deleteWorkFile, openWorkFile, releaseWorkFile } from './workFiles.web';

// The browser's own inflater does the work, so no worker or WebAssembly is fetched.
configure({ useWebWorkers: false });

const { causes } = WORDING.archive;

const PHOTOS = PHOTO_STORES.full;
const STORED = 0;
const DEFLATED = 8;

const getFileEntries = async (zip: Blob): Promise<FileEntry[]> => {
  // Names are judged by the same rule as on a phone.
  const reader = new ZipReader(new ReadAheadReader(zip), { filenameValidation: 'tolerant' });
  const files: FileEntry[] = [];
  // The count comes with the first entry, long before a list that is too long could be read.
  let count = 0;
  const onprogress = (_index: number, total: number): undefined => void (count = total);
  for await (const entry of reader.getEntriesGenerator({ onprogress })) {
    checkFileCount(count);
    if (!entry.directory) files.push(entry);
  }
  return files;
};

const isUnreadable = ({ compressionMethod }: FileEntry): boolean =>
  compressionMethod !== STORED && compressionMethod !== DEFLATED;

const describe = ({ filename, uncompressedSize, encrypted }: FileEntry): IZipItem => ({
  name: filename,
  bytes: uncompressedSize,
  isEncrypted: encrypted
});

export const openPickedZip = (file: File): IPickedZip => {
  const entries = new Map<string, FileEntry>();
  return {
    loadBytes: 0,
    load: async () => new Uint8Array(await file.slice(0, 2).arrayBuffer()),
    list: async () => {
      const found = await getFileEntries(file);
      if (found.some(isUnreadable)) throw new DiaryError(causes.compression);
      found.forEach((entry) => entries.set(entry.filename, entry));
      return found.map(describe);
    },
    // Each file is read straight from the zip.
    unpack: async () => undefined,
    read: async ({ name }) =>
      (entries.get(name) as FileEntry).getData(new Uint8ArrayWriter(), { checkCrc32: true }),
    // In one transaction: one for each photo makes ten years take many minutes.
    storePhotos: (photos) =>
      setMany(
        photos.map(({ fileUri, content }) => [
          fileUri,
          new Blob([content], { type: 'image/jpeg' })
        ]),
        PHOTOS
      ),
    close: async () => entries.clear()
  };
};

/** Streams to the browser's private file system, so that the zip is never in memory. */
export const createZip = async (fileName: string): Promise<IZipInProgress> => {
  const handle = await openWorkFile();
  const stream = await handle.createWritable();
  const zip = new ZipWriter(createBlockWriter(stream), { level: 0 });
  let downloadUri: string | undefined;

  const addBytes: IZipInProgress['addBytes'] = async (path, bytes) => {
    await zip.add(path, new Uint8ArrayReader(bytes));
  };

  return {
    addBytes,
    addPhotos: async (photos, onCopied) => {
      const stored = await getMany<Blob>(
        photos.map(({ fileUri }) => fileUri),
        PHOTOS
      );
      const contents = await Promise.all(
        stored.map(async (photo) => photo?.arrayBuffer().catch(() => null))
      );
      for (const [index, { name }] of photos.entries()) {
        const buffer = contents[index];
        if (!buffer) continue;
        const content = new Uint8Array(buffer);
        await Promise.all([addBytes(name, content), onCopied(name, content)]);
      }
    },
    finish: async () => {
      await zip.close();
      return (await getFileEntries(await handle.getFile())).map(describe);
    },
    deliver: async () => {
      downloadUri ??= URL.createObjectURL(await handle.getFile());
      Object.assign(document.createElement('a'), { href: downloadUri, download: fileName }).click();
      return true;
    },
    close: async () => {
      releaseWorkFile(handle);
      if (downloadUri) return;
      await stream.abort();
      await deleteWorkFile(handle);
    }
  };
};
