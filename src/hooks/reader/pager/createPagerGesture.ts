import {
  Gesture,
  type PanGesture,
  PointerType,
  type TouchData
} from 'react-native-gesture-handler';
import { cancelAnimation, Easing, type SharedValue, withTiming } from 'react-native-reanimated';

import { getTouchTime } from '@/device/views/views';
import { showChrome } from '@/hooks/reader/chrome';
import { getSettlingPage } from '@/utils/motionUtils';

import { dragPages, getPageShift, turnBy, turnTo } from './pageMotion';
import {
  getFrameInView,
  getPhotoInView,
  type IPagerState,
  type ITouch,
  NO_TOUCH
} from './pagerState';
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
// A push coasts on from the finger's own speed, which a cubic ease has over a third of its time.
const COAST = { duration: 600, easing: Easing.out(Easing.cubic) };
const COAST_SECONDS = 0.2;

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

const chooseAction = (
  pager: IPagerState,
  touch: ITouch,
  isMouse: boolean,
  canPush: boolean
): ITouch['action'] => {
  'worklet';
  const [across, down] = [touch.x - touch.startX, touch.y - touch.startY];
  if (Math.hypot(across, down) < SLOP) return 'undecided';
  if (isZoomed(pager)) return Math.abs(down) > Math.abs(across) ? 'panDown' : 'pan';
  const isPhoto = getPhotoInView(pager) !== null;
  // A mouse dragged over writing selects it.
  if (Math.abs(across) > Math.abs(down)) return isMouse && !isPhoto ? 'ignored' : 'page';
  if (canPush && !isPhoto) return 'push';
  const canPull = isPhoto ? !isOnControls(pager, touch, 0) : getFrameInView(pager).isCard;
  return canPull && down > 0 ? 'pull' : 'ignored';
};

const followMove = (pager: IPagerState, from: ITouch, to: ITouch): void => {
  'worklet';
  if (to.action === 'page') dragPages(pager, to.x - from.x);
  if (to.action === 'pinch') followPinch(pager, from, to);
  if (to.action === 'pull') {
    showChrome(pager.chrome, false);
    pager.transition.pull.set(Math.max(0, to.y - to.startY));
  }
  if (to.action === 'panDown') panPhoto(pager, to.x - from.x, to.y - from.y);
  if (to.action === 'pan') {
    // Past the photo's edge the drag moves the page. Dragged back, the page returns first.
    const beyond = panPhoto(pager, getPageShift(pager) + to.x - from.x, to.y - from.y);
    pager.offset.set(pager.target.get() - beyond / pager.screen.get().width);
  }
};

const cancelPull = (pager: IPagerState): void => {
  'worklet';
  pager.transition.pull.set(withTiming(0));
  showChrome(pager.chrome, true);
};

const followRelease = (pager: IPagerState, touch: ITouch, pushed?: SharedValue<number>): void => {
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
  if (action === 'pan' || action === 'panDown') throwPhoto(pager, speedX, speedY);
  if (action === 'pinch') settleZoom(pager, pager.scale.get(), touch.x, touch.y);
  if (action === 'pull') {
    const isFar = pager.transition.pull.get() > CLOSING_PULL && speedY >= 0;
    if (isFar || speedY > CLOSING_SPEED) pager.isDismissed.set(true);
    else cancelPull(pager);
  }
  if (action === 'push') pushed?.set(withTiming(pushed.get() - speedY * COAST_SECONDS, COAST));
};

/**
 * One recogniser for paging, zooming, panning, pulling and taps, so that none can be mistaken for
 * another and each can hand over to the next in mid-touch. Only the stage has `pushed`.
 */
export const createPagerGesture = (pager: IPagerState, pushed?: SharedValue<number>): PanGesture =>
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
      // A second finger cancels the drag or the pull that the first began.
      const isPinch = getPhotoInView(pager) !== null;
      turnBy(pager, 0);
      if (last.action === 'pull') cancelPull(pager);
      if (isPinch) claimZoom(pager);
      pager.touch.set({ ...now, action: isPinch ? 'pinch' : 'ignored' });
      manager.activate();
    })
    .onTouchesMove(({ allTouches, pointerType }, manager) => {
      'worklet';
      const last = pager.touch.get();
      if (last.action === 'none' || last.action === 'ignored') return;
      const now = trackFingers(last, allTouches);
      if (last.action === 'undecided')
        now.action = chooseAction(pager, now, pointerType === PointerType.MOUSE, !!pushed);
      pager.touch.set(now);
      if (now.action === 'undecided') return;
      // The writing, or a long caption, scrolls by itself.
      if (now.action === 'ignored') return manager.fail();
      if (last.action === 'undecided') manager.activate();
      if (now.fingers !== last.fingers) return;
      if (now.action === 'push') pushed?.set(pushed.get() + last.y - now.y);
      else followMove(pager, last, now);
    })
    .onTouchesUp(({ numberOfTouches }) => {
      'worklet';
      const touch = pager.touch.get();
      // Their middle jumps as one finger lifts, so the next move is not followed.
      if (numberOfTouches > 0) return pager.touch.set({ ...touch, fingers: 0 });
      pager.touch.set(NO_TOUCH);
      followRelease(pager, touch, pushed);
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
      followRelease(pager, touch, pushed);
    });
