import {
  Gesture,
  type PanGesture,
  PointerType,
  type TouchData
} from 'react-native-gesture-handler';
import { cancelAnimation, withTiming } from 'react-native-reanimated';

import { getTouchTime } from '@/device/views/views';
import { getSettlingPage } from '@/utils/motionUtils';

import { dragPages, getPageShift, turnBy, turnTo } from './pageMotion';
import { getPhotoInView, type IPagerState, type ITouch, NO_TOUCH } from './pagerState';
import { followTap, isOnControls } from './taps';
import { claimZoom, followPinch, isZoomed, panPhoto, settleZoom, throwPhoto } from './zoomMotion';

const SLOP = 8;
const LONGEST_TAP_MS = 350;
// A finger that rested this long before lifting throws nothing.
const REST_MS = 100;
const SPEED_MEMORY_MS = 40;
// A pan must carry the page this far past the photo's edge before a flick turns it.
const EDGE_CATCH = 40;
const CLOSING_PULL = 120;
const CLOSING_SPEED = 900;

const trackFingers = (last: ITouch, [one, other]: TouchData[]): ITouch => {
  'worklet';
  if (!one) return last;
  const two = other ?? one;
  const time = getTouchTime();
  const elapsed = Math.max(1, time - last.time);
  const weight = Math.min(1, elapsed / SPEED_MEMORY_MS);
  const [x, y] = [(one.x + two.x) / 2, (one.y + two.y) / 2];
  return {
    ...last,
    x,
    y,
    time,
    span: Math.hypot(one.x - two.x, one.y - two.y),
    fingers: other ? 2 : 1,
    speedX: last.speedX + weight * (((x - last.x) * 1000) / elapsed - last.speedX),
    speedY: last.speedY + weight * (((y - last.y) * 1000) / elapsed - last.speedY)
  };
};

const chooseAction = (pager: IPagerState, touch: ITouch, isMouse: boolean): ITouch['action'] => {
  'worklet';
  const [across, down] = [touch.x - touch.startX, touch.y - touch.startY];
  if (Math.hypot(across, down) < SLOP) return 'undecided';
  if (isZoomed(pager)) return Math.abs(down) > Math.abs(across) ? 'scroll' : 'pan';
  const isPhoto = getPhotoInView(pager) !== null;
  // A mouse dragged over writing selects it.
  if (Math.abs(across) > Math.abs(down)) return isMouse && !isPhoto ? 'spent' : 'page';
  return isPhoto && down > 0 && !isOnControls(pager, touch) ? 'pull' : 'spent';
};

const followMove = (pager: IPagerState, from: ITouch, to: ITouch): void => {
  'worklet';
  if (to.action === 'page') dragPages(pager, to.x - from.x);
  if (to.action === 'pinch') followPinch(pager, from, to);
  if (to.action === 'pull') pager.chrome.pull.set(Math.max(0, to.y - to.startY));
  if (to.action === 'scroll') panPhoto(pager, to.x - from.x, to.y - from.y);
  if (to.action === 'pan') {
    // What the photo cannot take moves the page, and the page comes back before the photo moves.
    const beyond = panPhoto(pager, getPageShift(pager) + to.x - from.x, to.y - from.y);
    pager.offset.set(pager.target.get() - beyond / pager.screen.get().width);
  }
};

const followRelease = (pager: IPagerState, touch: ITouch): void => {
  'worklet';
  const hasRested = getTouchTime() - touch.time > REST_MS;
  const [speedX, speedY] = hasRested ? [0, 0] : [touch.speedX, touch.speedY];
  const shift = getPageShift(pager);
  const { action } = touch;

  if (action === 'page' || (action === 'pan' && Math.abs(shift) > EDGE_CATCH)) {
    const dragged = action === 'page' ? touch.x - touch.startX : shift;
    return turnTo(pager, getSettlingPage(pager.target.get(), pager.offset.get(), dragged, speedX));
  }
  turnBy(pager, 0);
  if (action === 'pan' || action === 'scroll') throwPhoto(pager, speedX, speedY);
  if (action === 'pinch') settleZoom(pager, pager.scale.get(), touch.x, touch.y);
  if (action === 'pull') {
    const isFar = pager.chrome.pull.get() > CLOSING_PULL && speedY >= 0;
    if (isFar || speedY > CLOSING_SPEED) pager.isDismissed.set(true);
    else pager.chrome.pull.set(withTiming(0));
  }
};

/**
 * One recogniser for paging, zooming, panning, pulling and taps, so that none can be mistaken for
 * another and each can hand over to the next in mid-touch.
 */
export const createPagerGesture = (pager: IPagerState): PanGesture =>
  Gesture.Pan()
    .manualActivation(true)
    .onTouchesDown(({ allTouches }, manager) => {
      'worklet';
      if (pager.isDismissed.get()) return manager.fail();
      const last = pager.touch.get();
      const now = trackFingers(last, allTouches);
      if (now.fingers === 1) {
        // Catches the page, or the photo, in mid-flight.
        cancelAnimation(pager.offset);
        if (isZoomed(pager) && pager.scale.get() === pager.goal.get()) {
          cancelAnimation(pager.x);
          cancelAnimation(pager.y);
        }
        const start = { startX: now.x, startY: now.y, startTime: now.time, speedX: 0, speedY: 0 };
        return pager.touch.set({ ...now, ...start, action: 'undecided' });
      }
      // A second finger takes back whatever the first began.
      const isPinch = getPhotoInView(pager) !== null;
      turnBy(pager, 0);
      if (last.action === 'pull') pager.chrome.pull.set(withTiming(0));
      if (isPinch) claimZoom(pager);
      pager.touch.set({ ...now, action: isPinch ? 'pinch' : 'spent' });
      manager.activate();
    })
    .onTouchesMove(({ allTouches, pointerType }, manager) => {
      'worklet';
      const last = pager.touch.get();
      if (last.action === 'none' || last.action === 'spent') return;
      const now = trackFingers(last, allTouches);
      if (last.action === 'undecided')
        now.action = chooseAction(pager, now, pointerType === PointerType.MOUSE);
      pager.touch.set(now);
      if (now.action === 'undecided') return;
      // The writing, or a long caption, scrolls by itself.
      if (now.action === 'spent') return manager.fail();
      if (last.action === 'undecided') manager.activate();
      if (now.fingers === last.fingers) followMove(pager, last, now);
    })
    .onTouchesUp(({ numberOfTouches }) => {
      'worklet';
      const touch = pager.touch.get();
      // The fingers that are left start afresh from where they are.
      if (numberOfTouches > 0) return pager.touch.set({ ...touch, fingers: 0 });
      pager.touch.set(NO_TOUCH);
      followRelease(pager, touch);
      const time = getTouchTime();
      if (touch.action === 'undecided' && time - touch.startTime < LONGEST_TAP_MS)
        followTap(pager, { ...touch, time });
    })
    .onFinalize(() => {
      'worklet';
      // The system, or a scroller, took the touch away: everything goes back to rest.
      const touch = pager.touch.get();
      if (touch.action === 'none') return;
      pager.touch.set(NO_TOUCH);
      followRelease(pager, touch);
    });
