import { Directory, Paths } from 'expo-file-system';

import { createId } from '../crypto';

const openNames = new Set<string>();

const getHome = (): Directory => new Directory(Paths.cache, 'archives');

/** A fresh folder in the cache, which the sweep spares until it is released. */
export const openWorkFolder = (): Directory => {
  const folder = new Directory(getHome(), createId());
  folder.create({ intermediates: true });
  openNames.add(folder.name);
  return folder;
};

export const releaseWorkFolder = (folder: Directory): void => {
  openNames.delete(folder.name);
};

export const deleteWorkFolder = (folder: Directory): void => {
  releaseWorkFolder(folder);
  if (folder.exists) folder.delete();
};

export const sweepWorkFolders = async (): Promise<void> => {
  const home = getHome();
  for (const folder of home.exists ? home.list() : []) {
    if (!openNames.has(folder.name)) folder.delete();
  }
};
