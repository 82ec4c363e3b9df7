import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ScrollView, View } from 'react-native';

import { getRows } from '@/utils/reader/continuous/rows';

import type { IWritingSheetProps } from './IWritingSheetProps';
import SheetRow from './SheetRow';

const ENLARGEMENT = 4 / 3;

/** A few words, set large in the middle of the sheet. */
const ShortWriting = ({ page, isInView, onMove }: IWritingSheetProps): ReactElement => {
  const { date } = page.day;
  const rows = getRows(page).map((row) => (
    <SheetRow key={row.key} row={row} enlargement={ENLARGEMENT} />
  ));

  const arrive = useEffectEvent(() => onMove({ date, offset: 0 }, true));
  useEffect(() => {
    if (isInView) arrive();
  }, [isInView]);

  return (
    <ScrollView
      tabIndex={isInView ? 0 : -1}
      className="touch-pan-y"
      contentContainerClassName="grow justify-center gap-2 py-6"
    >
      <View testID={`reader-text-${date}`}>{rows.slice(0, -1)}</View>
      {rows.at(-1)}
    </ScrollView>
  );
};

export default ShortWriting;
