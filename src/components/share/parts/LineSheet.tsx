import type { ReactElement, ReactNode } from 'react';

import Paper from '@/components/views/Paper';
import { WORDING } from '@/lib/constants/wording';
import { useTheme } from '@/providers/ThemeContext';
import { formatFullWeekRange } from '@/utils/formatUtils';

import Box from './Box';
import Label from './Label';
import Lettering from './Lettering';

interface ILineSheetProps {
  weekId: string;
  title: string;
  children: ReactNode;
}

/** The theme's paper, with a week's dates at its head and the small print at its foot. */
const LineSheet = ({ weekId, title, children }: ILineSheetProps): ReactElement => {
  const { colors, fonts, displayScale } = useTheme();
  return (
    <>
      <Paper />
      <Box y={126} h={66} style={{ justifyContent: 'center' }}>
        <Lettering font={fonts.display} size={38 * displayScale} color={colors.ink} align="center">
          {title}
        </Lettering>
      </Box>
      <Label y={188} font={fonts.regular} size={19} color={colors.soft} align="center">
        {formatFullWeekRange(weekId)}
      </Label>
      {children}
      <Box y={792} h={42}>
        <Lettering font={fonts.regular} size={15} lines={2} color={colors.soft} align="center">
          {WORDING.envelope.smallPrint}
        </Lettering>
      </Box>
    </>
  );
};

export default LineSheet;
