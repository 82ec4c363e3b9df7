import { expect } from './test';

/** A point in a control, once it has stopped moving and nothing covers it. */
export const getPoint = async (control, across = 0.5) => {
  await expect(control.page().getByTestId('tap-shield')).toHaveCount(0);
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return [x + width * across, y + height / 2];
};
