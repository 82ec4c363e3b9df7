import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TRow } from '@/utils/reader/continuous/TRow';

import { column } from './column';
import Passage from './Passage';
import WritingEnd from './WritingEnd';

interface ISheetRowProps {
  row: TRow;
  enlargement?: number;
}

// Android's text is not told when the pager takes a touch, so a swipe would select a word.
const IS_SELECTABLE = Platform.OS !== 'android';

const SheetRow = ({ row, enlargement }: ISheetRowProps): ReactElement =>
  row.kind === 'paragraph' ? (
    <Passage selectable={IS_SELECTABLE} text={row.text} enlargement={enlargement} style={column} />
  ) : (
    <WritingEnd day={row.page.day} ballSize={44} />
  );

export default memo(SheetRow);
