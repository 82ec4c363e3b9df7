import { type ComponentProps, memo, type ReactElement } from 'react';

import PhotoSlide from './PhotoSlide';
import Slide from './Slide';
import WritingSlide from './WritingSlide';

interface ISwipePageProps extends ComponentProps<typeof WritingSlide> {
  hasAllPixels: boolean;
}

const SwipePage = ({ hasAllPixels, ...props }: ISwipePageProps): ReactElement => {
  const { page, pager, index, isInView } = props;
  return (
    <Slide pager={pager} index={index} isInView={isInView}>
      {page.photo ? (
        <PhotoSlide
          page={page}
          photo={page.photo}
          pager={pager}
          index={index}
          hasAllPixels={hasAllPixels}
        />
      ) : (
        <WritingSlide {...props} />
      )}
    </Slide>
  );
};

export default memo(SwipePage);
