// The library itself in place of its stand-in, from the sources that Metro takes. It needs a layout.
jest.doMock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
