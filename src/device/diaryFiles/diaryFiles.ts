import { Directory, File, Paths } from 'expo-file-system';

import { PHOTO_FOLDER } from '../photoFiles/IPhotoFiles';
import { DATABASE_FOLDER, type IDiaryFiles, SET_ASIDE_FOLDER } from './IDiaryFiles';

// Records, because `list` builds a native object for each of years of photos.
const listPaths = (path: string): string[] => {
  const folder = new Directory(Paths.document, path);
  return (folder.exists ? folder.listAsRecords() : []).flatMap(({ uri, isDirectory }) => {
    const inner = `${path}/${uri.replace(/\/$/, '').split('/').at(-1)}`;
    return isDirectory ? listPaths(inner) : inner;
  });
};

export const diaryFiles: IDiaryFiles = {
  getDatabaseFiles: async () =>
    listPaths(DATABASE_FOLDER).map((path) => new File(Paths.document, path)),

  setAside: async (folder) => {
    const target = new Directory(Paths.document, folder);
    target.create({ intermediates: true, idempotent: true });
    for (const name of [PHOTO_FOLDER, DATABASE_FOLDER]) {
      const source = new Directory(Paths.document, name);
      if (source.exists) await source.move(target);
    }
  },

  listSetAside: async () => listPaths(SET_ASIDE_FOLDER)
};
