import { type ReactElement, use } from 'react';
import type { TextProps } from 'react-native';

import AppText from '@/components/text/AppText';
import MarkedText from '@/components/text/MarkedText';
import { getTextLength } from '@/device/views/views';
import useReaderSetting from '@/hooks/reader/useReaderSetting';
import { MAX_TEXT_SCALE, TYPE_SCALE } from '@/lib/constants/typeScale';
import { MarksContext } from '@/providers/ReaderContext';

interface IPassageProps extends TextProps {
  text: string;
  variant?: 'prose' | 'caption';
  enlargement?: number;
}

/** The diarist's words, at the reader's text size, with those that Find matched marked. */
const Passage = ({
  text,
  variant = 'prose',
  enlargement = 1,
  style,
  ...rest
}: IPassageProps): ReactElement => {
  const marks = use(MarksContext);
  const scale = useReaderSetting('readerTextScale') * enlargement;
  const { size, leading } = TYPE_SCALE[variant];
  const scaled = scale !== 1 && {
    fontSize: getTextLength(size * scale, MAX_TEXT_SCALE),
    lineHeight: getTextLength(Math.round(leading * scale), MAX_TEXT_SCALE)
  };
  return (
    <AppText variant={variant} style={[scaled, style]} {...rest}>
      {marks ? <MarkedText text={text} marks={marks} /> : text}
    </AppText>
  );
};

export default Passage;
