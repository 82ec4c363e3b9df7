import { Directory, File, Paths } from 'expo-file-system';

// Android may kill the app while the camera is in front. The shot then lies among the picker's
// copies, and the picker has forgotten it. A note tells the next launch which file is new.

interface ICameraNote {
  date: string;
  olderFiles: string[];
}

const getFolder = (): Directory => new Directory(Paths.cache, 'ImagePicker');
const getNote = (): File => new File(Paths.cache, 'camera.json');

const listFiles = (): (File | Directory)[] => (getFolder().exists ? getFolder().list() : []);

export const saveCameraNote = (date: string): void => {
  const note: ICameraNote = { date, olderFiles: listFiles().map(({ name }) => name) };
  getNote().write(JSON.stringify(note));
};

/** The day for which the camera was left open, and its shot if one was taken. */
export const readCameraNote = async (): Promise<{ date: string; shotUri?: string } | null> => {
  if (!getNote().size) return null;
  const { date, olderFiles }: ICameraNote = JSON.parse(await getNote().text());
  // The picker makes an empty file for the camera to fill.
  const shot = listFiles().find(({ name, size }) => size && !olderFiles.includes(name));
  return { date, shotUri: shot?.uri };
};

export const deleteCameraNote = (): void => {
  if (getNote().exists) getNote().delete();
};

/** It waits while there is a note, since one of the files may be a shot's only copy. */
export const deletePickerCopies = async (): Promise<void> => {
  if (!getNote().size && getFolder().exists) getFolder().delete();
};
