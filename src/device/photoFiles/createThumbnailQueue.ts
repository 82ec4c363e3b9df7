import pLimit from 'p-limit';

type TBuild<TResult> = (fileUri: string) => Promise<TResult>;

/** Builds two thumbnails at a time, to bound memory, and shares a build that is under way. */
export const createThumbnailQueue = <TResult>(build: TBuild<TResult>): TBuild<TResult> => {
  const limit = pLimit(2);
  const underWay = new Map<string, Promise<TResult>>();
  return (fileUri) => {
    const result =
      underWay.get(fileUri) ?? limit(build, fileUri).finally(() => underWay.delete(fileUri));
    underWay.set(fileUri, result);
    return result;
  };
};
