import type { formats as english } from '../en/formats';

export const formats: typeof english = {
  shortWeekday: (weekday) => weekday.charAt(0),
  month: (month) => `${month}월`,
  shortMonth: (month) => `${month}월`,
  year: (year) => `${year}년`,
  monthDay: (month, day) => `${month}월 ${day}일`,
  monthInYear: (month, year) => `${year} ${month}`,
  inYear: (dates, year) => `${year} ${dates}`,
  onWeekday: (date, weekday) => `${date} ${weekday}`,
  onShortWeekday: (date, weekday) => `${date}(${weekday})`,
  atTime: (date, time) => `${date} ${time}`,
  list: (items) => items.join(', '),
  latitude: (degrees, isSouth) => `${isSouth ? '남위' : '북위'} ${degrees}°`,
  longitude: (degrees, isWest) => `${isWest ? '서경' : '동경'} ${degrees}°`
};
