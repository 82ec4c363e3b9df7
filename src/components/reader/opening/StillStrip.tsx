import { type ReactElement, type RefCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { across, type TRowView } from '@/components/reader/continuous/strip/StripRow';
import type { IPin, IStrip, IStripContent } from '@/utils/reader/continuous/IStrip';
import {
  getRowsInView,
  getTop,
  measureRow,
  measureView,
  openStrip
} from '@/utils/reader/continuous/stripLayout';

interface IStillStripProps {
  content: IStripContent;
  pin: IPin;
  RowView: TRowView;
}

/** The rows that a strip opens on. Layout events come frames later, so it measures them as they mount. */
const StillStrip = ({ content, pin, RowView }: IStillStripProps): ReactElement => {
  const window = useWindowDimensions();
  const [strip, setStrip] = useState(() => openStrip(content, pin, window.height));

  const measure =
    (apply: (before: IStrip, height: number) => IStrip): RefCallback<View> =>
    (view) => {
      const height = Math.round(view?.getBoundingClientRect().height ?? 0);
      if (apply(strip, height) !== strip) setStrip((before) => apply(before, height));
    };

  // A row that has moved can round the other way, which would move it again.
  const measureOnce = (key: string): RefCallback<View> | undefined =>
    key in strip.heights ? undefined : measure((before, height) => measureRow(before, key, height));

  return (
    <View ref={measure(measureView)} className="flex-1 overflow-hidden">
      {getRowsInView(strip).map((row) => (
        <View
          key={row.key}
          ref={measureOnce(row.key)}
          style={[across, { top: getTop(strip, strip.rows.indexOf(row)) }]}
        >
          <RowView row={row} isSharp />
        </View>
      ))}
    </View>
  );
};

export default StillStrip;
