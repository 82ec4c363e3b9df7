import type { ReactNode } from 'react';

import type { BlockScroller } from '@/hooks/reader/BlockScroller';

export interface IScrollAnchorProps {
  scroller: BlockScroller;
  children: ReactNode;
}
