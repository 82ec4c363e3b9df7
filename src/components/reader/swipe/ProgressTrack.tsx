import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';

interface IProgressTrackProps {
  count: number;
  current: number;
  width: number;
}

const THICKNESS = 4;
const LEAST_MARK = 6;

/** A dashed line, so that a hundred segments cost no more than two. */
const ProgressTrack = ({ count, current, width }: IProgressTrackProps): ReactElement => {
  const { colors } = useTheme();
  const gap = Math.min(4, width / count / 3);
  const stride = (width + gap) / count;
  const mark = Math.max(LEAST_MARK, stride - gap);
  const left = Math.min(current * stride, width - mark);
  const line = { y1: THICKNESS / 2, y2: THICKNESS / 2, strokeWidth: THICKNESS };
  return (
    <Svg width={width} height={THICKNESS} pointerEvents="none">
      <Line
        {...line}
        x1={0}
        x2={width}
        stroke={colors.soft}
        strokeOpacity={0.3}
        strokeDasharray={[stride - gap, gap]}
      />
      <Line {...line} x1={left} x2={left + mark} stroke={colors.accent} />
    </Svg>
  );
};

export default ProgressTrack;
