import { createId } from '../crypto';

const openNames = new Set<string>();

const getHome = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('archives', { create: true });

/** A fresh file in the browser's private file system, which the sweep spares until it is released. */
export const openWorkFile = async (): Promise<FileSystemFileHandle> => {
  const name = `${createId()}.zip`;
  openNames.add(name);
  return (await getHome()).getFileHandle(name, { create: true });
};

export const releaseWorkFile = ({ name }: FileSystemFileHandle): void => {
  openNames.delete(name);
};

export const deleteWorkFile = async ({ name }: FileSystemFileHandle): Promise<void> =>
  (await getHome()).removeEntry(name);

export const sweepWorkFiles = async (): Promise<void> => {
  const home = await getHome();
  for await (const name of home.keys()) {
    if (!openNames.has(name)) await home.removeEntry(name);
  }
};
