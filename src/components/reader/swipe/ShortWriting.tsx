import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { TRow } from '@/utils/reader/continuous/TRow';

import SheetRow from './SheetRow';

interface IShortWritingProps {
  rows: TRow[];
  testID: string;
}

const ENLARGEMENT = 4 / 3;

/** A few words, set large in the middle of the sheet. */
const ShortWriting = ({ rows, testID }: IShortWritingProps): ReactElement => {
  const drawn = rows.map((row) => <SheetRow key={row.key} row={row} enlargement={ENLARGEMENT} />);
  return (
    <ScrollView
      tabIndex={0}
      className="touch-pan-y"
      contentContainerClassName="grow justify-center gap-2 py-6"
    >
      <View testID={testID}>{drawn.slice(0, -1)}</View>
      {drawn.at(-1)}
    </ScrollView>
  );
};

export default ShortWriting;
