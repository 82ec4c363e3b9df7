import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { getMarkedParts } from '@/utils/find/matchRanges';

interface IMarkedTextProps {
  text: string;
  /** The words or phrases to mark, a line break apart. */
  marks: string;
}

/** A highlighter pen, which reads alike on every paper. */
const MARK = { backgroundColor: '#FFE27A', color: '#2B2118' };

/** Goes inside an `AppText`, whose look it keeps. */
const MarkedText = ({ text, marks }: IMarkedTextProps): ReactElement => (
  <>
    {getMarkedParts(text, marks).map((part, index) =>
      part.isMarked ? (
        <Text key={index} testID="marked-word" style={MARK}>
          {part.text}
        </Text>
      ) : (
        part.text
      )
    )}
  </>
);

export default MarkedText;
