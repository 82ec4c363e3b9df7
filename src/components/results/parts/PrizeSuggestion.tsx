import type { ReactElement } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { formatWon } from '@/utils/numberUtils';
import { getFixedPrize } from '@/utils/outcomeUtils';

interface IPrizeSuggestionProps {
  rank: number | null;
  onAccept: (won: number) => void;
}

const words = WORDING.purchase;

/** Offers a fixed prize for the form. Only the diarist knows whether the line was played. */
const PrizeSuggestion = ({ rank, onAccept }: IPrizeSuggestionProps): ReactElement | null => {
  const prize = getFixedPrize(rank);
  if (prize === null) return null;
  return (
    <View className="gap-2">
      <AppText variant="subtitle">
        {words.fixedPrize(WORDING.result.rank(rank), formatWon(prize))}
      </AppText>
      <TextButton
        testID="purchase-suggestion"
        kind="secondary"
        label={words.fillIn(formatWon(prize))}
        onPress={() => onAccept(prize)}
      />
    </View>
  );
};

export default PrizeSuggestion;
