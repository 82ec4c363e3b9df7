import { type ReactElement, use, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions
} from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Passage from '@/components/reader/writing/Passage';
import { MarksContext } from '@/providers/ReaderContext';
import { getMatchRanges } from '@/utils/find/matchRanges';

import { IS_SELECTABLE } from './isSelectable';

interface ICaptionProps {
  text: string;
  /** How many show until it is opened. */
  lines: number;
}

const MOST_OF_SCREEN = 0.35;

/** A few lines, until a tap opens it. It starts open at the words that were sought, if it has them. */
const Caption = ({ text, lines }: ICaptionProps): ReactElement => {
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  const scroller = useRef<ScrollView>(null);
  // How much of the text has passed the top, and the height that this is a share of.
  const place = useRef({ share: 0, height: 0 });
  const [match] = getMatchRanges(text, use(MarksContext));
  const [isOpen, setIsOpen] = useState(match !== undefined);
  const [isMatchPlaced, setIsMatchPlaced] = useState(false);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { height } = place.current;
    // A scroll that only follows a change of text size is not the diarist's.
    if (Math.abs(nativeEvent.contentSize.height - height) < 1)
      place.current = { share: nativeEvent.contentOffset.y / height, height };
  };

  const handleResize = (_width: number, height: number): void => {
    // A browser gives no height to whatever lies under another screen.
    if (height === 0) return;
    place.current = { ...place.current, height };
    if (place.current.share > 0)
      scroller.current?.scrollTo({ y: place.current.share * height, animated: false });
  };

  const handleMatchLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    scroller.current?.scrollTo({ y: Math.max(0, layout.height - maxHeight / 2), animated: false });
    setIsMatchPlaced(true);
  };

  const caption = (
    <Tappable
      testID="reader-caption"
      aria-expanded={isOpen}
      className={`pb-2 pt-3 ${isOpen ? '' : '-mb-4'}`}
      onPress={() => setIsOpen(!isOpen)}
    >
      <Passage
        variant="caption"
        text={text}
        selectable={isOpen && IS_SELECTABLE}
        numberOfLines={isOpen ? undefined : lines}
      />
    </Tappable>
  );

  if (!isOpen) return caption;
  return (
    <ScrollView
      ref={scroller}
      className="touch-pan-y"
      style={{ maxHeight }}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={handleResize}
    >
      {match && !isMatchPlaced && (
        // The words before the match, set unseen, tell how far down it lies.
        <Passage
          aria-hidden
          variant="caption"
          text={text.slice(0, match.start)}
          className="absolute inset-x-0 opacity-0"
          onLayout={handleMatchLayout}
        />
      )}
      {caption}
    </ScrollView>
  );
};

export default Caption;
