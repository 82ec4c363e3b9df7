// A phone's scroll view, as React Native's sources describe it:
// - It mounts later than React commits, so several commits can mount as one. The first mount has no
//   anchor, and takes `contentOffset`.
// - Shorter content clamps the offset first (ReactScrollView.onLayoutChange). Only then is the
//   anchor's move made up for (MaintainVisibleScrollPositionHelper), within the new length.
// - A throttle of 17 ms or more drops events and never sends the last (ReactScrollViewHelper).
// - Events reach JavaScript later, and tell of the content that was mounted at the time.

const FRAME_MS = 16;

export class NativeScroller {
  offset = 0;
  /** Scroll events that JavaScript has not had yet. */
  events = [];
  /** `{ props, viewHeight, contentHeight, children: [{ top, height, id }] }` */
  mounted = null;
  time = 1000;
  private sentAt = 0;

  mount(next) {
    const before = this.mounted;
    const anchor = before && this.findAnchor();
    this.mounted = next;
    if (!before) return this.scrollTo(next.props.contentOffset?.y ?? 0);
    this.scrollTo(this.offset);
    const moved = anchor && next.children.find(({ id }) => id === anchor.id);
    if (moved) this.scrollTo(this.offset + moved.top - anchor.top);
  }

  /** One frame of a drag or a fling. Returns how far the content went. */
  scrollBy(distance) {
    const before = this.offset;
    this.time += FRAME_MS;
    this.scrollTo(before + distance);
    return this.offset - before;
  }

  private findAnchor() {
    const { props, children } = this.mounted;
    const keeping = props.maintainVisibleContentPosition;
    if (!keeping) return null;
    const candidates = children.slice(keeping.minIndexForVisible);
    return candidates.find(({ top, height }) => top + height > this.offset) ?? candidates.at(-1);
  }

  private scrollTo(wanted) {
    const { props, viewHeight, contentHeight } = this.mounted;
    const offset = Math.max(0, Math.min(wanted, contentHeight - viewHeight));
    if (offset === this.offset) return;
    this.offset = offset;
    if ((props.scrollEventThrottle ?? 0) >= Math.max(17, this.time - this.sentAt)) return;
    this.sentAt = this.time;
    this.events.push({ offset, contentHeight, viewHeight, time: this.time });
  }
}
