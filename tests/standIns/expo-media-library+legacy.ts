import { getReadableAssets } from '../support/gallery';

/** Takes the bare id, without the scheme that the newer API puts before it. */
export const getAssetInfoAsync = async (nativeId) => {
  const asset = getReadableAssets().find((each) => each.nativeId === nativeId);
  return asset && { id: nativeId, location: asset.location ?? undefined };
};
