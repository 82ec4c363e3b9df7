import { type ReactElement, use, useRef, useState } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Passage from '@/components/reader/writing/Passage';
import { MarksContext } from '@/providers/ReaderContext';
import { getMatchRanges } from '@/utils/find/matchRanges';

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
  const [match] = getMatchRanges(text, use(MarksContext));
  const [isOpen, setIsOpen] = useState(match !== undefined);

  const caption = (
    <Tappable
      testID="reader-caption"
      aria-expanded={isOpen}
      className={`pb-2 pt-3 ${isOpen ? '' : '-mb-4'}`}
      onPress={() => setIsOpen(!isOpen)}
    >
      {/* On Android a swipe over selectable text would select a word. */}
      <Passage
        variant="caption"
        text={text}
        selectable={isOpen && Platform.OS !== 'android'}
        numberOfLines={isOpen ? undefined : lines}
      />
    </Tappable>
  );

  if (!isOpen) return caption;
  return (
    <ScrollView ref={scroller} className="touch-pan-y" style={{ maxHeight }}>
      {match && (
        // The words before the match, set unseen, tell how far down it lies.
        <Passage
          aria-hidden
          variant="caption"
          text={text.slice(0, match.start)}
          className="absolute inset-x-0 opacity-0"
          onLayout={({ nativeEvent: { layout } }) =>
            scroller.current?.scrollTo({
              y: Math.max(0, layout.height - maxHeight / 2),
              animated: false
            })
          }
        />
      )}
      {caption}
    </ScrollView>
  );
};

export default Caption;
