import { type ReactElement, useState } from 'react';

import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import Scrubber from '@/components/reader/parts/Scrubber';
import type { IChrome } from '@/hooks/reader/chrome';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import { BAR_HEIGHT, GUTTER } from '@/lib/constants/layout';
import { PROGRESS_TOP } from '@/lib/constants/reader';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import { getPageName } from '@/utils/reader/pageNames';

import ProgressPreview from './ProgressPreview';
import ProgressTrack from './ProgressTrack';

interface IProgressBarProps {
  page: TPage;
  chrome: IChrome;
  /** Moves by a number of pages. */
  onStep: (step: number) => void;
}

/** One segment for each page of the day. A tap or a drag chooses one. */
const ProgressBar = ({ page, chrome, onStep }: IProgressBarProps): ReactElement => {
  const screen = useReaderScreen();
  const [held, setHeld] = useState<number | null>(null);

  const left = screen.side + GUTTER;
  const width = screen.width - left * 2;
  const count = page.day.photos.length + 1;

  const handleLift = (number: number): void => {
    onStep(number - page.number);
    setHeld(null);
  };

  return (
    <ChromeLayer
      chrome={chrome}
      slide={-BAR_HEIGHT}
      style={{ position: 'absolute', zIndex: 2, top: screen.top + PROGRESS_TOP, left }}
    >
      <Scrubber
        testID="reader-progress"
        label={WORDING.reader.progress}
        width={width}
        count={count}
        value={page.number}
        valueText={getPageName(page)}
        onHold={setHeld}
        onLift={handleLift}
        onStep={onStep}
      >
        <ProgressTrack count={count} current={held ?? page.number} width={width} />
      </Scrubber>
      {held !== null && <ProgressPreview day={page.day} number={held} width={width} />}
    </ChromeLayer>
  );
};

export default ProgressBar;
