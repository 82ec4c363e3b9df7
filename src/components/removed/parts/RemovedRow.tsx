import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import type { IRemovedSummary } from '@/lib/types/diary/IRemoved';
import { useMoment, useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';
import { formatRemoval } from '@/utils/removal/formatRemoval';
import { getOneLine } from '@/utils/textUtils';

interface IRemovedRowProps {
  item: IRemovedSummary;
  onPress: () => void;
}

const RemovedRow = ({ item, onPress }: IRemovedRowProps): ReactElement => {
  const today = useToday();
  const { instant } = useMoment();
  const { date, ball, firstWords, firstFileUri } = item;
  return (
    <Tappable
      testID="removed-row"
      className="flex-row items-center gap-3 rounded-xl border border-line bg-surface p-3"
      onPress={onPress}
    >
      {firstFileUri !== null && (
        <Thumbnail fileUri={firstFileUri} className="h-14 w-14 rounded-lg" />
      )}
      <View className="flex-1">
        <AppText variant="strong" maxScale={1.7}>
          {formatDayFrom(date, today)}
        </AppText>
        {firstWords !== '' && (
          <AppText variant="subtitle" color="ink" numberOfLines={1} maxScale={1.7}>
            {getOneLine(firstWords)}
          </AppText>
        )}
        <AppText variant="note" maxScale={1.7}>
          {formatRemoval(item, instant)}
        </AppText>
      </View>
      {ball !== null && <Ball number={ball} size={32} />}
    </Tappable>
  );
};

export default RemovedRow;
