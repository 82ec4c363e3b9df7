/** When the touch being handled happened, in milliseconds. A phone delivers it without delay. */
export const getTouchTime = (): number => {
  'worklet';
  return performance.now();
};
