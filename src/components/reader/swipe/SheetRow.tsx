import { memo, type ReactElement } from 'react';

import { column } from '@/components/reader/writing/column';
import Passage from '@/components/reader/writing/Passage';
import WritingEnd from '@/components/reader/writing/WritingEnd';
import type { TRow } from '@/utils/reader/continuous/TRow';

import { IS_SELECTABLE } from './isSelectable';

interface ISheetRowProps {
  row: TRow;
  enlargement?: number;
}

const SheetRow = ({ row, enlargement }: ISheetRowProps): ReactElement =>
  row.kind === 'paragraph' ? (
    <Passage selectable={IS_SELECTABLE} text={row.text} enlargement={enlargement} style={column} />
  ) : (
    <WritingEnd day={row.page.day} ballSize={44} />
  );

export default memo(SheetRow);
