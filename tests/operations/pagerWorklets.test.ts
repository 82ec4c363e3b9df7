import { createChrome, showChrome } from '@/hooks/reader/chrome';
import { createPagerGesture } from '@/hooks/reader/pager/createPagerGesture';
import { createPagerState } from '@/hooks/reader/pager/pagerState';
import { getPanRanges } from '@/utils/reader/zoomUtils';

// A browser and Jest run everything on one thread. On a phone, a worklet that calls a plain
// function, or that captured a name before it was defined, crashes the app.
test('everything that the pager calls on the UI thread is a worklet', () => {
  const onClose = () => undefined;
  const pager = createPagerState(createChrome(), { width: 390, height: 844 });
  const libraries = [require('react-native-reanimated'), require('react-native-worklets')].flatMap(
    Object.values
  );
  const faults = [];
  const seen = new Set([onClose, ...libraries]);

  const inspect = (name, value) => {
    if (value === undefined) faults.push(`${name} is undefined`);
    if (typeof value !== 'function' || seen.has(value)) return;
    seen.add(value);
    if (!value.__workletHash) faults.push(`${name} is no worklet`);
    Object.entries(value.__closure ?? {}).forEach(([inner, captured]) => inspect(inner, captured));
  };
  const { handlers } = createPagerGesture(pager, onClose);
  for (const name of ['onTouchesDown', 'onTouchesMove', 'onTouchesUp', 'onFinalize'])
    inspect(name, handlers[name]);

  expect(faults).toEqual([]);
  expect([getPanRanges, showChrome].map((deep) => seen.has(deep))).toEqual([true, true]);
});
