import {
  configure,
  type FileEntry,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { getDocumentAsync } from 'expo-document-picker';
import { getMany, setMany } from 'idb-keyval';

import type { IZipItem } from '@/lib/types/IZipItem';

import { createId } from '../crypto';
import { PHOTO_STORES } from '../photoFiles/photoStores.web';
import { createBlockWriter, ReadAheadReader } from './blockStreams.web';
import type { IArchiveFiles, IPickedZip, IZipInProgress } from './IArchiveFiles';

// The browser's own inflater does the work, so no worker or WebAssembly is fetched.
configure({ useWebWorkers: false });

const PHOTOS = PHOTO_STORES.full;

const openNames = new Set<string>();

const getWorkFolder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('archives', { create: true });

const getFileEntries = async (zip: Blob): Promise<FileEntry[]> => {
  // Names are judged by the same rule as on a phone.
  const reader = new ZipReader(new ReadAheadReader(zip), { filenameValidation: 'tolerant' });
  return (await reader.getEntries()).filter((entry) => !entry.directory);
};

const describe = ({ filename, uncompressedSize, encrypted }: FileEntry): IZipItem => ({
  name: filename,
  bytes: uncompressedSize,
  isEncrypted: encrypted
});

const openPicked = (file: File): IPickedZip => {
  const entries = new Map<string, FileEntry>();
  return {
    loadBytes: 0,
    load: async () => new Uint8Array(await file.slice(0, 2).arrayBuffer()),
    list: async () => {
      const found = await getFileEntries(file);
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
const create = async (fileName: string): Promise<IZipInProgress> => {
  const name = `${createId()}.zip`;
  openNames.add(name);
  const folder = await getWorkFolder();
  const handle = await folder.getFileHandle(name, { create: true });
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
      openNames.delete(name);
      if (downloadUri) return;
      await stream.abort();
      await folder.removeEntry(name);
    }
  };
};

export const archiveFiles: IArchiveFiles = {
  destinations: ['download'],
  copiesWhileZipping: 1,

  getFreeBytes: async () => {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  getPhotoSizes: async (fileUris) =>
    (await getMany<Blob>(fileUris, PHOTOS)).map((photo) => photo?.size ?? null),

  pick: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? openPicked(file) : null;
  },

  create,

  sweep: async () => {
    const folder = await getWorkFolder();
    for await (const name of folder.keys()) {
      if (!openNames.has(name)) await folder.removeEntry(name);
    }
  }
};
