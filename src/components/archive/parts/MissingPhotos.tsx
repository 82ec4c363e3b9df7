import type { ReactElement } from 'react';

import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IDatedPhoto } from '@/utils/archive/diaryRecords';
import { formatPhoto } from '@/utils/archive/formatArchive';

const MOST_NAMED = 10;

const MissingPhotos = ({ photos }: { photos: IDatedPhoto[] }): ReactElement | null => {
  if (photos.length === 0) return null;
  const named = photos.slice(0, MOST_NAMED).map(formatPhoto);
  return (
    <AppText variant="subtitle" color="danger">
      {WORDING.archive.missingPhotos(photos.length, named)}
    </AppText>
  );
};

export default MissingPhotos;
