import '../support/inKorean';

import { liveFirstWeek } from '../support/coreJob';

test('in Korean too, with no English shown or read out but the name', async () => {
  const words = await liveFirstWeek();

  expect(words).toEqual(expect.arrayContaining(['이번 주', '완료']));
  expect(words.filter((one) => /[a-z]{2}/i.test(one.replace(/Lucky Diary/gi, '')))).toEqual([]);
}, 300_000);
