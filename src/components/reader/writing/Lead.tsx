import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import { WORDING } from '@/lib/constants/wording';
import { getLead, LEAD_LINES } from '@/utils/reader/paragraphUtils';

import Passage from './Passage';

interface ILeadProps {
  body: string;
  variant?: 'prose' | 'caption';
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A day's first lines, shown ahead of its photos. A tap on them goes to the writing. */
const Lead = ({ body, variant, style, onPress }: ILeadProps): ReactElement => (
  <Tappable
    testID="reader-lead"
    accessibilityHint={WORDING.continuous.toWriting}
    className="min-h-11 justify-center"
    style={style}
    onPress={onPress}
  >
    <Passage text={getLead(body)} variant={variant} numberOfLines={LEAD_LINES} />
  </Tappable>
);

export default Lead;
