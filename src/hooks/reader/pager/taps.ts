import { showChrome } from '@/hooks/reader/chrome';
import { EDGE_SHARE } from '@/lib/constants/reader';

import { turnBy } from './pageMotion';
import { getFrameInView, type IPagerState, type ITouch } from './pagerState';
import { isZoomed, toggleZoom } from './zoomMotion';

const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_REACH = 48;

/** Whether a touch began on the page's own controls, not counting `spared` points at their foot. */
export const isOnControls = (
  pager: IPagerState,
  { startX, startY }: ITouch,
  spared: number
): boolean => {
  'worklet';
  const { photo, controls } = getFrameInView(pager);
  if (!controls || (photo && !pager.chrome.isShown.get())) return false;
  return (
    startX > controls.x && startY > controls.y && startY < controls.y + controls.height - spared
  );
};

/** An edge turns the page at once. The middle waits to see whether a second tap follows. */
export const followTap = (pager: IPagerState, touch: ITouch): void => {
  'worklet';
  const { startX: x, startY: y, startTime: time } = touch;
  const share = x / pager.screen.get().width;
  const isAtEdge = share < EDGE_SHARE || share > 1 - EDGE_SHARE;
  const { paperHeight = 0 } = getFrameInView(pager);
  if (isOnControls(pager, touch, isAtEdge ? paperHeight : 0)) return;

  const last = pager.lastTap.get();
  pager.lastTap.set(null);
  if (
    last &&
    time - last.time < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH
  ) {
    return toggleZoom(pager, x, y);
  }

  const [first, final] = pager.range.get();
  if (isAtEdge && first < final && !isZoomed(pager)) return turnBy(pager, share < 0.5 ? -1 : 1);

  pager.lastTap.set({ time: touch.time, x, y });
  setTimeout(() => {
    const isAlone = pager.lastTap.get()?.time === touch.time && pager.touch.get().action === 'none';
    if (isAlone) showChrome(pager.chrome, !pager.chrome.isShown.get());
  }, DOUBLE_TAP_MS);
};
