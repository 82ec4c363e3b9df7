import { type ISpareRoom, SPARE_BYTES, SPARE_FILE } from './ISpareRoom';

export const spareRoom: ISpareRoom = {
  setAside: async () => {
    const folder = await navigator.storage.getDirectory();
    const handle = await folder.getFileHandle(SPARE_FILE, { create: true });
    if ((await handle.getFile()).size >= SPARE_BYTES) return;
    await new Blob([new Uint8Array(SPARE_BYTES)]).stream().pipeTo(await handle.createWritable());
  },

  release: async () => (await navigator.storage.getDirectory()).removeEntry(SPARE_FILE)
};
