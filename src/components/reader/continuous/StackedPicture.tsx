import { createContext, type ReactElement, use } from 'react';

import Picture from '@/components/reader/parts/Picture';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';

interface IStackedPictureProps {
  page: IReaderPage;
  fileUri: string;
}

/** A context, so that a photo can sharpen without its whole page being drawn again. */
export const SharpPagesContext = createContext<IReaderPage[]>([]);

const StackedPicture = ({ page, fileUri }: IStackedPictureProps): ReactElement => {
  const detail = use(SharpPagesContext).includes(page) ? 'screen' : 'thumbnail';
  return <Picture fileUri={fileUri} detail={detail} />;
};

export default StackedPicture;
