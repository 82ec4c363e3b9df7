import type { ReactElement } from 'react';
import { View } from 'react-native';

import Receipt from '@/components/envelope/Receipt';
import Paper from '@/components/views/Paper';
import { CARD_COLORS } from '@/lib/constants/cards';
import type { ILine } from '@/lib/types/share/ILine';
import { useTheme } from '@/providers/ThemeContext';

import Box from '../parts/Box';

const { ink } = CARD_COLORS;

/** The envelope's receipt, coming out of a till. */
const ReceiptLine = ({ week }: ILine): ReactElement => {
  const { colors } = useTheme();
  return (
    <>
      <Paper />
      <Box x={24} y={216} h={56} radius={20} fill={colors.accent} isLifted>
        <Box x={18} y={22} radius={6} fill={ink} />
      </Box>
      <View
        style={{
          position: 'absolute',
          left: 120,
          top: 244,
          width: 300,
          transformOrigin: 'top',
          transform: [{ scale: 1.46 }]
        }}
      >
        <Receipt week={week} isCard />
      </View>
    </>
  );
};

export default ReceiptLine;
