import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';

const FOLDED_LINES = 3;
const MOST_OF_SCREEN = 0.35;

/** Three lines, until a tap opens it. The photo makes room, so it is never covered. */
const Caption = ({ text }: { text: string }): ReactElement => {
  const { height } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  const caption = (
    <Tappable
      testID="reader-caption"
      aria-expanded={isOpen}
      className="min-h-11"
      onPress={() => setIsOpen(!isOpen)}
    >
      <AppText selectable={isOpen} maxScale={2} numberOfLines={isOpen ? undefined : FOLDED_LINES}>
        {text}
      </AppText>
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
