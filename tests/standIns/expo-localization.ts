export const getCalendars = jest.fn(() => [{ timeZone: 'Asia/Seoul' }]);
export const getLocales = jest.fn(() => [{ languageTag: 'en-US' }]);
