import { deleteDatabaseAsync } from 'expo-sqlite';
import { promisifyRequest, set } from 'idb-keyval';

import { photoFiles } from '../photoFiles/photoFiles.web';
import { listFolder, PHOTO_STORES } from '../photoFiles/photoStores.web';
import { DATABASE_FOLDER, type IDiaryFiles, SET_ASIDE_FOLDER } from './IDiaryFiles';

// SQLite keeps a pool of randomly named files, each behind a header that starts with its real path.
const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;

// The photos' store stands for a phone's documents folder.
const DOCUMENTS = PHOTO_STORES.full;

const getDatabaseFiles = async (): Promise<File[]> => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  const files: File[] = [];
  for await (const handle of pool.values()) {
    const pooled = await (handle as FileSystemFileHandle).getFile();
    const [path] = (await pooled.slice(0, HEADER_BYTES).text()).split('\0');
    if (path) files.push(new File([pooled.slice(HEADER_BYTES)], path.slice(1)));
  }
  return files;
};

export const diaryFiles: IDiaryFiles = {
  getDatabaseFiles,

  setAside: async (folder) => {
    const files = await getDatabaseFiles();
    for (const file of files) {
      const copy = new Blob([await file.arrayBuffer()]);
      await set(`${folder}/${DATABASE_FOLDER}/${file.name}`, copy, DOCUMENTS);
    }
    const fileUris = await photoFiles.list();
    await DOCUMENTS('readwrite', (store) => {
      for (const fileUri of fileUris) {
        const request = store.get(fileUri);
        request.onsuccess = () => store.put(request.result, `${folder}/${fileUri}`);
        store.delete(fileUri);
      }
      return promisifyRequest(store.transaction);
    });
    for (const { name } of files) await deleteDatabaseAsync(name);
  },

  listSetAside: () => listFolder(SET_ASIDE_FOLDER)
};
