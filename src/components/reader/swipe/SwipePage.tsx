import { memo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import type { TPage } from '@/lib/types/reader/TPage';

import CloseSlide from './CloseSlide';
import PhotoSlide from './PhotoSlide';
import PhotoWords from './PhotoWords';
import Slide from './Slide';
import WritingSlide from './WritingSlide';

interface ISwipePageProps {
  page: TPage;
  pager: IPagerState;
  index: number;
  isInView: boolean;
  isEnlarged: boolean;
  pushed?: SharedValue<number>;
}

const SwipePage = ({ page, pager, index, isInView, isEnlarged, pushed }: ISwipePageProps): ReactElement => {
  const place = { pager, index };
  return (
    <Slide {...place} isInView={isInView}>
      {page.kind === 'photo' && (<PhotoSlide {...place} page={page} isEnlarged={isEnlarged}>{page.number === 0 && <PhotoWords {...place} page={page} />}</PhotoSlide>)}
      {page.kind === 'writing' && <WritingSlide {...place} page={page} isInView={isInView} pushed={pushed} />}
      {page.kind === 'close' && <CloseSlide {...place} page={page} />}
    </Slide>
  );
};

export default memo(SwipePage);
