import { Directory, File } from 'expo-file-system';

const listUris = (folder: Directory): string[] => folder.listAsRecords().map(({ uri }) => uri);

/** What a failed copy left. Never a file that something else put there meanwhile. */
const findPartialCopy = (
  folder: Directory,
  name: string,
  urisBefore: string[]
): string | undefined => {
  const added = listUris(folder).filter((uri) => !urisBefore.includes(uri));
  const named = added.find((uri) => uri.endsWith(name));
  // A cloud folder's addresses hold no names, so there it must be the only new file.
  return (
    named ?? (added.length === 1 && folder.info().files?.includes(name) ? added[0] : undefined)
  );
};

/** On Android. False if the diarist chose no folder. */
export const saveToFolder = async (zip: File): Promise<boolean> => {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (!folder) return false;

  // The copy's address is the folder's to choose, so it can only be looked up.
  const urisBefore = listUris(folder);
  const earlier = urisBefore.find((uri) => uri.endsWith(zip.name));
  if (earlier && new File(earlier).size === zip.size) return true;
  try {
    await zip.copy(folder);
    return true;
  } catch (error) {
    // The name was taken, so nothing was written.
    if ((error as { code?: string }).code === 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
    // Half a zip would be taken for a backup.
    const partial = findPartialCopy(folder, zip.name, urisBefore);
    if (partial) new File(partial).delete();
    throw error;
  }
};
