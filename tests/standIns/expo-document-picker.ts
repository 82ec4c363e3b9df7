export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));
