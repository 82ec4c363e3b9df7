import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import WeekClose from '@/components/reader/weekClose/WeekClose';
import { column } from '@/components/reader/writing/column';
import Passage from '@/components/reader/writing/Passage';
import WritingEnd from '@/components/reader/writing/WritingEnd';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { TRow } from '@/utils/reader/continuous/TRow';

import DayLead from './DayLead';
import DayTitle from './DayTitle';
import StackedCaption from './StackedCaption';
import StackedPhoto from './StackedPhoto';

const StackedRow = ({ row, isSharp }: { row: TRow; isSharp: boolean }): ReactElement => {
  if (row.kind === 'title') return <DayTitle page={row.page} />;
  if (row.kind === 'lead') return <DayLead day={row.page.day} />;
  if (row.kind === 'photo') return <StackedPhoto page={row.page} isSharp={isSharp} />;
  if (row.kind === 'caption')
    return (
      <StackedCaption
        page={row.page}
        text={row.text}
        isFirst={row.start === 0}
        isLast={row.isLast}
      />
    );
  if (row.kind === 'paragraph') return <Passage selectable text={row.text} style={column} />;
  return (
    <>
      {row.kind === 'ending' ? (
        <WritingEnd day={row.page.day} />
      ) : (
        <View className="px-4 py-2">
          <WeekClose page={row.page} />
        </View>
      )}
      {row.page.isDiaryEnd && (
        <AppText variant="subtitle" className="px-4 py-8 text-center">
          {WORDING.reader.end}
        </AppText>
      )}
    </>
  );
};

export default memo(StackedRow);
