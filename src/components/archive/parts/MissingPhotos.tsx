import type { ReactElement } from 'react';

import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IDatedPhoto } from '@/utils/archive/diaryRecords';
import { formatPhotos } from '@/utils/archive/formatArchive';

const MissingPhotos = ({ photos }: { photos: IDatedPhoto[] }): ReactElement | null =>
  photos.length === 0 ? null : (
    <AppText variant="subtitle" color="danger">
      {WORDING.archive.missingPhotos(photos.length, formatPhotos(photos))}
    </AppText>
  );

export default MissingPhotos;
