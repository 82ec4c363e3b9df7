import { liveFirstWeek } from '../support/coreJob';

test('a new install writes a week, and gets its line in an envelope', async () => {
  expect(await liveFirstWeek()).toEqual(expect.arrayContaining(['This Week', 'Complete']));
}, 300_000);
