import { Component, type ReactNode } from 'react';

import type { IScrollAnchorProps } from './IScrollAnchorProps';

/**
 * Makes up whatever the browser's own scroll anchoring leaves, which at the very top is everything.
 * A class, because only a class can measure just before a commit.
 */
class ScrollAnchor extends Component<IScrollAnchorProps> {
  getSnapshotBeforeUpdate(): number | null {
    return this.props.scroller.getBlockTop();
  }

  componentDidUpdate(_props: unknown, _state: unknown, before: number | null): void {
    const { scroller } = this.props;
    const after = scroller.getBlockTop();
    if (before !== null && after !== null && Math.abs(after - before) >= 1)
      scroller.scrollBy(after - before, false);
  }

  render(): ReactNode {
    return this.props.children;
  }
}

export default ScrollAnchor;
