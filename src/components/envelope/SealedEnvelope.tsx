import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { useTheme } from '@/providers/ThemeContext';
import { formatFullWeekRange } from '@/utils/formatUtils';

interface ISealedEnvelopeProps {
  weekId: string;
  onOpen: () => void;
}

const SealedEnvelope = ({ weekId, onOpen }: ISealedEnvelopeProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Tappable
      testID="envelope-open"
      aria-label={WORDING.envelope.open}
      className="grow items-center justify-center gap-2 p-4"
      onPress={onOpen}
    >
      <Svg width={280} height={200} viewBox="0 0 280 200">
        <Rect
          x={1}
          y={1}
          width={278}
          height={182}
          rx={8}
          fill={colors.surface}
          stroke={colors.line}
          strokeWidth={2}
        />
        <Path
          d="M4 5L140 108L276 5M4 179L104 81M276 179L176 81"
          fill="none"
          stroke={colors.line}
          strokeWidth={2}
        />
        <Circle cx={140} cy={106} r={27} fill={colors.accent} />
        <Circle
          cx={140}
          cy={106}
          r={21}
          fill="none"
          stroke={colors.onAccent}
          strokeDasharray="2 3"
        />
        <Path d="M140 93l4 9l9 4l-9 4l-4 9l-4 -9l-9 -4l9 -4z" fill={colors.onAccent} />
      </Svg>
      <AppText variant="strong" className="text-center">
        {formatFullWeekRange(weekId)}
      </AppText>
      <AppText variant="subtitle">{WORDING.envelope.tapToOpen}</AppText>
    </Tappable>
  );
};

export default SealedEnvelope;
