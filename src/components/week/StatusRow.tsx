import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import useHomeStatus from '@/hooks/week/useHomeStatus';
import type { TIconName } from '@/lib/constants/icons';
import type { IRecentWeeks } from '@/lib/types/diary/IRecentWeeks';
import type { THomeStatus } from '@/lib/types/diary/THomeStatus';

const ICONS: Record<THomeStatus['kind'], TIconName> = {
  yesterday: 'moon',
  locking: 'clock',
  sales: 'ticket',
  saturday: 'clock',
  countdown: 'envelope',
  noLine: 'info',
  firstLine: 'calendar',
  envelope: 'envelope',
  awaitingDraw: 'clock',
  unchecked: 'check',
  result: 'trophy'
};

/** The next thing to do, with its deadline. It leads there. */
const StatusRow = ({ weeks }: { weeks: IRecentWeeks }): ReactElement => {
  const { status, label, note, handleFollow } = useHomeStatus(weeks);

  const { kind, target } = status;
  const isLostDraw = kind === 'result' && status.result.rank === null;
  const content = (
    <View testID={`week-${kind}`} className="min-h-14 flex-row items-center gap-3 px-3 py-2">
      <Glyph name={isLostDraw ? 'ticket' : ICONS[kind]} color="accent" />
      <View className="flex-1">
        <AppText variant="strong" color={kind === 'envelope' ? 'accent' : 'ink'}>
          {label}
        </AppText>
        <AppText variant="note">{note}</AppText>
      </View>
      {target && <Glyph name="next" color="soft" size={20} />}
    </View>
  );

  return target ? (
    <Tappable testID="week-status" onPress={() => handleFollow(target)}>
      {content}
    </Tappable>
  ) : (
    <View accessible testID="week-status">
      {content}
    </View>
  );
};

export default StatusRow;
