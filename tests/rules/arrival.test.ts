import { getArrival } from '@/utils/arrivalUtils';
import { addDays } from '@/utils/dateUtils';

import { createFakeClock } from '../support/fakeClock';

const SUNDAY = '2027-01-03';

test('whatever the order of the days, what is said of a new ball is true', () => {
  for (let pattern = 1; pattern < 2 ** 7; pattern++) {
    const balls = Array.from({ length: 7 }, (_, day) => (pattern & (1 << day) ? day + 1 : null));
    const missing = balls.slice(0, 6).filter((ball) => !ball).length;
    const latest = balls.findLastIndex(Boolean);
    // The last written day is any of them. Midnight may pass while its ball is shown.
    const written = balls.flatMap((ball, day) => (ball && (latest < 6 || day === 6) ? day : []));
    for (const [day, today] of written.flatMap((d) => [latest, 6].map((now) => [d, now]))) {
      const moment = createFakeClock(`${addDays(SUNDAY, today)}T20:59`).getMoment();
      const { kind, note, next } = getArrival(addDays(SUNDAY, day), balls, moment);
      const ordinary = today === 6 ? /has no line/ : new RegExp(`^${missing} more ball`);
      expect({ kind, note, screen: next?.screen }).toEqual(
        missing > 0
          ? { kind: 'day', note: expect.stringMatching(ordinary) }
          : balls[6]
            ? { kind: 'seventh', note: expect.stringMatching(/comes today at 21:00/) }
            : { kind: 'sixth', note: expect.stringMatching(/Saturday too/), screen: 'Numbers' }
      );
    }
  }
});

test.each([
  ['2027-01-08T23:00', { note: expect.stringMatching(/comes on Saturday/) }],
  ['2027-01-09T21:00', { next: { screen: 'Envelope' } }]
])('a whole line at %s says when its envelope comes, or leads to it', (at, arrival) => {
  const moment = createFakeClock(at).getMoment();
  expect(getArrival('2027-01-09', [1, 2, 3, 4, 5, 6, 7], moment)).toMatchObject(arrival);
});
