export const getCalendars = jest.fn(() => [{ timeZone: 'Asia/Seoul' }]);
