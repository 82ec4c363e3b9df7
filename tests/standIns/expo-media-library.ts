// The Query and Asset API over `gallery`, in the library's units.
import { copyFileSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { addToGallery, gallery, galleryListeners, getReadableAssets } from '../support/gallery';
import { phone } from '../support/phone';

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MODIFICATION_TIME: 'modificationTime',
  MEDIA_TYPE: 'mediaType'
};
export const MediaType = { IMAGE: 'image', VIDEO: 'video' };

export const getPermissionsAsync = async (writeOnly = false) => {
  const wasAsked = writeOnly ? gallery.wasAskedToSave : gallery.wasAskedToRead;
  const granted = wasAsked && (writeOnly ? gallery.allowsSaving : gallery.readAnswer !== 'none');
  // Android records a dismissed prompt as a final refusal, though the system will show it again.
  const seemsAnswered = wasAsked || (gallery.wasDismissed && Platform.OS === 'android');
  const refusal = seemsAnswered ? 'denied' : 'undetermined';
  return {
    granted,
    status: granted ? 'granted' : refusal,
    canAskAgain: granted || !seemsAnswered,
    expires: 'never',
    accessPrivileges: granted ? (writeOnly ? 'all' : gallery.readAnswer) : 'none'
  };
};

export const requestPermissionsAsync = (writeOnly = false) => {
  if (gallery.dismissesPrompt)
    Object.assign(gallery, { dismissesPrompt: false, wasDismissed: true });
  else gallery[writeOnly ? 'wasAskedToSave' : 'wasAskedToRead'] = true;
  return getPermissionsAsync(writeOnly);
};

export const presentPermissionsPicker = jest.fn(async () => undefined);

export const addListener = (listener) => {
  galleryListeners.add(listener);
  return { remove: () => galleryListeners.delete(listener) };
};

export class Query {
  tests = [];

  /** As in SQL, an empty field passes no comparison. */
  where(field, test) {
    this.tests.push((asset) => asset[field] !== null && test(asset[field]));
    return this;
  }
  eq(field, value) {
    return this.where(field, (found) => found === value);
  }
  gte(field, value) {
    return this.where(field, (found) => found >= value);
  }
  lt(field, value) {
    return this.where(field, (found) => found < value);
  }
  async exeForMetadata() {
    return getReadableAssets()
      .filter((asset) => this.tests.every((test) => test(asset)))
      .map(({ id, path, mediaType, creationTime, modificationTime }) => ({
        id,
        filename: path ? basename(path) : null,
        mediaType,
        creationTime,
        modificationTime
      }));
  }
}

export class Asset {
  static async create(uri) {
    const answers = await Promise.all([true, false].map(getPermissionsAsync));
    if (!answers.some(({ granted }) => granted))
      throw new Error('Missing permission to write to the media library');
    if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
    // A bare path throws.
    const path = fileURLToPath(uri);
    gallery.saved.push({ name: basename(path), bytes: readFileSync(path) });
    const copy = join(phone.root, basename(path));
    copyFileSync(path, copy);
    return new Asset(
      addToGallery({ path: copy, creationTime: gallery.shotTimes.get(path) ?? null }).id
    );
  }

  constructor(id) {
    this.id = id;
  }
  get record() {
    const record = getReadableAssets().find((asset) => asset.id === this.id);
    if (!record) throw new Error(`Asset not found: ${this.id}`);
    return record;
  }
  async getUri() {
    if (!this.record.path) throw new Error('Missing content editing input for image');
    return pathToFileURL(this.record.path).href;
  }
  async getFilename() {
    return basename(this.record.path);
  }
  async getCreationTime() {
    return this.record.creationTime;
  }
  async getModificationTime() {
    return this.record.modificationTime;
  }
  /** Android reads a copy with the place removed. */
  async getLocation() {
    const { location } = this.record;
    return Platform.OS === 'android' ? null : location;
  }
}
