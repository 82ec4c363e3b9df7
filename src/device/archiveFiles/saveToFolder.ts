import { Directory, File } from 'expo-file-system';

/** On Android. False if the diarist chose no folder. */
export const saveToFolder = async (zip: File): Promise<boolean> => {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (!folder) return false;

  // The copy's address is the folder's to choose, so it can only be looked up.
  const findCopy = (): File | undefined => {
    const found = folder.listAsRecords().find(({ uri }) => uri.endsWith(zip.name));
    return found && new File(found.uri);
  };
  const earlier = findCopy();
  if (earlier?.size === zip.size) return true;
  try {
    await zip.copy(folder);
    return true;
  } catch (error) {
    // Half a zip would be taken for a backup.
    if (!earlier) findCopy()?.delete();
    throw error;
  }
};
