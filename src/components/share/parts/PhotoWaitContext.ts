import { createContext } from 'react';

import type { IPhotoWait } from '@/hooks/share/createPhotoWait';

/** Set around the card that is captured. A miniature has none. */
export const PhotoWaitContext = createContext<IPhotoWait | undefined>(undefined);
