import type { ReactElement } from 'react';
import { View } from 'react-native';

import PhotoFacts from '@/components/reader/parts/PhotoFacts';
import { column } from '@/components/reader/writing/column';
import Passage from '@/components/reader/writing/Passage';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { isBlank } from '@/utils/textUtils';

interface IStackedCaptionProps {
  page: IPhotoPage;
  /** The whole caption, or a paragraph of a long one. */
  text: string;
  isFirst?: boolean;
  isLast?: boolean;
}

/** A photo's caption, and after it the photo's time and place. */
const StackedCaption = ({
  page,
  text,
  isFirst = true,
  isLast = true
}: IStackedCaptionProps): ReactElement => (
  <View style={[column, { paddingBottom: isLast ? 8 : 0 }]}>
    {!isBlank(page.photo.caption) && (
      <Passage
        selectable
        variant="caption"
        text={text}
        style={{ paddingTop: isFirst ? 12 : 0, marginBottom: isLast ? -8 : 0 }}
      />
    )}
    {isLast && <PhotoFacts date={page.day.date} photo={page.photo} />}
  </View>
);

export default StackedCaption;
