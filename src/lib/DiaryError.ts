/** A failure whose message is written for the diarist and may be shown as it is. */
export class DiaryError extends Error {
  name = 'DiaryError';
}
