import { type ComponentType, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IPlacedRow } from '@/utils/reader/continuous/IStrip';
import type { TRow } from '@/utils/reader/continuous/TRow';

export type TRowView = ComponentType<{ row: TRow; isSharp: boolean }>;

interface IStripRowProps extends IPlacedRow {
  RowView: TRowView;
  onHeight: (key: string, height: number) => void;
}

const styles = StyleSheet.create({
  across: { position: 'absolute', left: 0, right: 0 },
  hidden: { opacity: 0 }
});

export const { across } = styles;

const StripRow = ({
  row,
  top,
  isShown,
  isSharp,
  RowView,
  onHeight
}: IStripRowProps): ReactElement => (
  <View
    style={[across, { top }, !isShown && styles.hidden]}
    onLayout={({ nativeEvent }) => onHeight(row.key, nativeEvent.layout.height)}
  >
    <RowView row={row} isSharp={isSharp} />
  </View>
);

export default memo(StripRow);
