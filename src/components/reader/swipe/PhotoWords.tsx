import type { ReactElement } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { column } from '@/components/reader/writing/column';
import Lead from '@/components/reader/writing/Lead';
import Passage from '@/components/reader/writing/Passage';
import WritingEnd from '@/components/reader/writing/WritingEnd';
import ThemeScope from '@/components/views/ThemeScope';
import { turnTo } from '@/hooks/reader/pager/pageMotion';
import { setPageFrame } from '@/hooks/reader/pager/pagerState';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import { SHEET_MARGIN } from '@/lib/constants/reader';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { getWritingRoom, isSideways } from '@/utils/reader/photoLayout';

import type { ISlideProps } from './ISlideProps';
import { IS_SELECTABLE } from './isSelectable';
import Onward from './Onward';

const SLIP = { marginHorizontal: SHEET_MARGIN, marginBottom: 6 };
const LEAD = [column, { paddingVertical: 8 }];

/** A slip of paper under a day's first photo: its first lines, or all of a few sentences. */
const PhotoWords = ({ page, pager, index }: ISlideProps<IPhotoPage>): ReactElement => {
  const screen = useReaderScreen();
  const { paper } = useReaderThemes();

  const { date, body, photos } = page.day;

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scheduleOnUI(setPageFrame, pager, index, { paperHeight: layout.height });

  return (
    <ThemeScope
      theme={paper}
      className="shrink rounded-xl bg-surface"
      style={SLIP}
      onLayout={page.hasWriting ? handleLayout : undefined}
    >
      {page.hasWriting ? (
        <>
          <ScrollView
            tabIndex={0}
            className="mt-4 touch-pan-y"
            style={!isSideways(screen) && { maxHeight: getWritingRoom(screen) }}
          >
            <Passage
              testID={`reader-text-${date}`}
              selectable={IS_SELECTABLE}
              text={body.trim()}
              style={column}
            />
            <WritingEnd day={page.day} ballSize={24} />
          </ScrollView>
          <Onward page={page} pager={pager} index={index} />
        </>
      ) : (
        <Lead
          body={body}
          variant="caption"
          style={LEAD}
          onPress={() => scheduleOnUI(turnTo, pager, index + photos.length)}
        />
      )}
    </ThemeScope>
  );
};

export default PhotoWords;
