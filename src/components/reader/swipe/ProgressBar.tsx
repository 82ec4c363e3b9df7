import { type ReactElement, useState } from 'react';

import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import Scrubber from '@/components/reader/parts/Scrubber';
import type { IChrome } from '@/hooks/reader/chrome';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import { BAR_HEIGHT, GUTTER, TOUCH_TARGET } from '@/lib/constants/layout';
import { PROGRESS_TOP } from '@/lib/constants/reader';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import { getPageName } from '@/utils/reader/pageNames';
import { isSideways } from '@/utils/reader/photoLayout';

import ProgressPreview from './ProgressPreview';
import ProgressTrack from './ProgressTrack';

interface IProgressBarProps {
  page: TPage;
  chrome: IChrome;
  /** Moves by a number of pages. */
  onStep: (step: number) => void;
}

// Sideways it lies in the header's own row, before the ball and the buttons.
const HEADER_BUTTONS = 190;

/**
 * One segment for each page of the day, which a tap or a drag chooses. A page that stands alone, such
 * as the week's close, shows no bar, but a screen reader still steps through it.
 */
const ProgressBar = ({ page, chrome, onStep }: IProgressBarProps): ReactElement => {
  const screen = useReaderScreen();
  const [held, setHeld] = useState<number | null>(null);

  const isInRow = isSideways(screen);
  const top = screen.top + (isInRow ? (BAR_HEIGHT - TOUCH_TARGET) / 2 : PROGRESS_TOP);
  const right = screen.side + (isInRow ? HEADER_BUTTONS : GUTTER);
  const width = isInRow ? screen.width / 4 : screen.width - right * 2;
  const isAlone = page.kind === 'close' || (page.kind === 'photo' && page.hasWriting);
  const [count, current] = isAlone ? [1, 0] : [page.day.photos.length + 1, page.number];

  const handleLift = (number: number): void => {
    onStep(number - current);
    setHeld(null);
  };

  return (
    <ChromeLayer
      chrome={chrome}
      slide={-BAR_HEIGHT}
      style={{ position: 'absolute', zIndex: 2, top, right, width }}
    >
      <Scrubber
        testID="reader-progress"
        label={WORDING.reader.progress}
        width={width}
        count={count}
        value={current}
        valueText={getPageName(page)}
        onHold={setHeld}
        onLift={handleLift}
        onStep={onStep}
      >
        {!isAlone && <ProgressTrack count={count} current={held ?? current} width={width} />}
      </Scrubber>
      {held !== null && !isAlone && <ProgressPreview day={page.day} number={held} width={width} />}
    </ChromeLayer>
  );
};

export default ProgressBar;
