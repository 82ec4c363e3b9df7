import { memo, type ReactElement } from 'react';

import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import type { TPage } from '@/lib/types/reader/TPage';

import CloseSlide from './CloseSlide';
import PhotoSlide from './PhotoSlide';
import Slide from './Slide';
import WritingSlide from './WritingSlide';

interface ISwipePageProps {
  page: TPage;
  pager: IPagerState;
  index: number;
  isInView: boolean;
  isEnlarged: boolean;
}

const SwipePage = ({ page, pager, index, isInView, isEnlarged }: ISwipePageProps): ReactElement => {
  const place = { pager, index };
  return (
    <Slide {...place} isInView={isInView}>
      {page.kind === 'photo' && <PhotoSlide {...place} page={page} isEnlarged={isEnlarged} />}
      {page.kind === 'writing' && <WritingSlide {...place} page={page} isInView={isInView} />}
      {page.kind === 'close' && <CloseSlide {...place} page={page} />}
    </Slide>
  );
};

export default memo(SwipePage);
