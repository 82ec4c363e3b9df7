import { File, Paths } from 'expo-file-system';

import { type ISpareRoom, SPARE_BYTES, SPARE_FILE } from './ISpareRoom';

// Not in the cache, which the system empties just when this is needed.
const getFile = (): File => new File(Paths.document, SPARE_FILE);

export const spareRoom: ISpareRoom = {
  setAside: async () => {
    const file = getFile();
    if (!file.exists || file.size < SPARE_BYTES) file.write(new Uint8Array(SPARE_BYTES));
  },

  release: async () => {
    const file = getFile();
    if (file.exists) file.delete();
  }
};
