import { getCalendars } from 'expo-localization';

import { clock } from '@/device/clock/clock';
import { getLocalDate } from '@/utils/dateUtils';

afterEach(() => jest.restoreAllMocks());

test('the clock asks the phone for its zone each time, so it follows a flight', () => {
  const instant = Date.parse('2027-01-06T16:00Z');
  jest.spyOn(Date, 'now').mockReturnValue(instant);
  expect(clock.getMoment()).toEqual({ instant, zone: 'Asia/Seoul' });

  getCalendars.mockReturnValueOnce([{ timeZone: 'America/Los_Angeles' }]);
  expect(clock.getMoment()).toEqual({ instant, zone: 'America/Los_Angeles' });
});

test.each([null, 'Not/AZone'])("a zone of %s falls back to the engine's own date", (timeZone) => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 6, 23, 30).getTime());
  getCalendars.mockReturnValueOnce([{ timeZone }]);

  expect(getLocalDate(clock.getMoment())).toBe('2027-01-06');
});
