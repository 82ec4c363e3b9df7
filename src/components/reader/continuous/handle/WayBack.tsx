import type { ReactElement } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { formatFullDate } from '@/utils/formatUtils';

interface IWayBackProps {
  date: string;
  onAnswer: (isTaken: boolean) => void;
}

const words = WORDING.continuous;

/** After a jump, offers the place that it left. */
const WayBack = ({ date, onAnswer }: IWayBackProps): ReactElement => (
  <View className="max-w-full flex-row items-center self-center rounded-full border border-line bg-surface">
    <Tappable
      testID="reader-way-back"
      className="min-h-11 shrink flex-row items-center gap-2 py-1 pl-4"
      onPress={() => onAnswer(true)}
    >
      <Glyph name="undo" color="accent" size={20} />
      <AppText variant="strong" maxScale={1.5} className="shrink">
        {words.backTo(formatFullDate(date))}
      </AppText>
    </Tappable>
    <GlyphButton icon="close" label={words.stayHere} onPress={() => onAnswer(false)} />
  </View>
);

export default WayBack;
