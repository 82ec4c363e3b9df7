import { type ReactElement, useState } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';

import { marksAtom } from '@/atoms/readerAtoms';
import Tappable from '@/components/buttons/Tappable';
import Passage from '@/components/reader/writing/Passage';
import { useReaderValue } from '@/providers/ReaderContext';
import { getMatchRanges } from '@/utils/find/matchRanges';

interface ICaptionProps {
  text: string;
  /** How many show until it is opened. */
  lines: number;
}

const MOST_OF_SCREEN = 0.35;

/** A few lines, until a tap opens it. It starts open if it has the words that were sought. */
const Caption = ({ text, lines }: ICaptionProps): ReactElement => {
  const { height } = useWindowDimensions();
  const marks = useReaderValue(marksAtom);
  const [isOpen, setIsOpen] = useState(() => getMatchRanges(text, marks).length > 0);

  const caption = (
    <Tappable
      testID="reader-caption"
      aria-expanded={isOpen}
      className="min-h-11 justify-end pt-3"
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
    <ScrollView className="touch-pan-y" style={{ maxHeight: height * MOST_OF_SCREEN }}>
      {caption}
    </ScrollView>
  );
};

export default Caption;
