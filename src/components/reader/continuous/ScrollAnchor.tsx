import type { ReactNode } from 'react';

import type { IScrollAnchorProps } from './IScrollAnchorProps';

// A phone's scroll view keeps its own place, through maintainVisibleContentPosition.
const ScrollAnchor = ({ children }: IScrollAnchorProps): ReactNode => children;

export default ScrollAnchor;
