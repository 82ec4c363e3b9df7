// Names come from here because Hermes can return none.
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December'
];

const getShortMonth = (month: number): string => MONTHS[month - 1]?.slice(0, 3) ?? '';

/** How dates, lists and places are put together. Months count from 1. */
export const formats = {
  shortWeekday: (weekday: string): string => weekday.slice(0, 3),
  month: (month: number): string => MONTHS[month - 1] ?? '',
  shortMonth: getShortMonth,
  year: (year: number): string => `${year}`,
  monthDay: (month: number, day: number): string => `${getShortMonth(month)} ${day}`,
  monthInYear: (month: string, year: string): string => `${month} ${year}`,
  inYear: (dates: string, year: string): string => `${dates}, ${year}`,
  onWeekday: (date: string, weekday: string): string => `${weekday}, ${date}`,
  onShortWeekday: (date: string, weekday: string): string => `${weekday}, ${date}`,
  atTime: (date: string, time: string): string => `${date} at ${time}`,
  list: (items: string[]): string =>
    [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and '),
  latitude: (degrees: string, isSouth: boolean): string => `${degrees}° ${isSouth ? 'S' : 'N'}`,
  longitude: (degrees: string, isWest: boolean): string => `${degrees}° ${isWest ? 'W' : 'E'}`
};
