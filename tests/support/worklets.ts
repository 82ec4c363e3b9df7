// A browser and Jest run everything on one thread. On a phone, a worklet that calls a plain
// function, or that captured a name before it was defined, crashes the app. So every worklet of the
// app's own is noted as it is made, and checked when the test ends.
const unchecked = new Set();

/** The files whose worklets this test file has made so far. */
export const workletFiles = new Set();

// The Babel plugin gives each worklet this property.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Function.prototype, '__initData', {
  configurable: true,
  set(value) {
    Object.defineProperty(this, '__initData', { value, enumerable: true, writable: true });
    if (value.location.includes('node_modules')) return;
    unchecked.add(this);
    workletFiles.add(value.location);
  }
});

// Under Jest some of these are the browser's versions, which are not marked as worklets.
const isLibrarys = (value) =>
  [require('react-native-reanimated'), require('react-native-worklets')].some((library) =>
    Object.values(library).includes(value)
  );

const getFaults = ({ __closure, __initData: { code, location } }) =>
  Object.entries(__closure).flatMap(([name, value]) => {
    const isCalled = new RegExp(`(?<![\\w.])${name}\\(`).test(code);
    if (value === undefined && (isCalled || name === name.toUpperCase()))
      return `${location} captures ${name} before it is defined`;
    if (isCalled && !value.__workletHash && !isLibrarys(value))
      return `${location} calls ${name}, which is no worklet`;
    return [];
  });

export const takeWorkletFaults = () => {
  const faults = new Set([...unchecked].flatMap(getFaults));
  unchecked.clear();
  return [...faults];
};

afterEach(() => expect(takeWorkletFaults()).toEqual([]));
