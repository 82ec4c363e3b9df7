export const loadAsync = jest.fn(async () => undefined);
