// The library itself in place of its stand-in, from the sources that Metro takes. It needs a layout.
jest.doMock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The test renderer's views have no native tag.
jest.doMock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1
}));
