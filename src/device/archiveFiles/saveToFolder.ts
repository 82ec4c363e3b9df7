import { Directory, type File } from 'expo-file-system';

export const saveToFolder = async (zip: File): Promise<boolean> => {
  await zip.copy(await Directory.pickDirectoryAsync());
  return true;
};
