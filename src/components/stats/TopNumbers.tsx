import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import AppText from '@/components/text/AppText';
import Row from '@/components/views/Row';
import TitledGroup from '@/components/views/TitledGroup';
import useDiaryQuery from '@/hooks/useDiaryQuery';
import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import { getBallTallies } from '@/storage/statsStorage';

const words = WORDING.stats;

const TopNumbers = (): ReactElement | null => {
  const tallies = useDiaryQuery(['tallies'], (sql) => getBallTallies(sql, MAIN_COUNT));
  if (!tallies) return null;
  return (
    <TitledGroup title={words.topNumbers}>
      {tallies.length === 0 ? (
        <Row color="soft" label={words.noMatches} />
      ) : (
        <View className="flex-row px-2 py-3">
          {tallies.map(({ ball, times }) => (
            <View
              key={ball}
              accessible
              role="img"
              aria-label={words.timesMatched(ball, times)}
              testID="stats-number"
              className="w-1/6 items-center gap-1"
            >
              <Ball number={ball} size={38} />
              <AppText variant="label">{words.times(times)}</AppText>
            </View>
          ))}
        </View>
      )}
    </TitledGroup>
  );
};

export default TopNumbers;
