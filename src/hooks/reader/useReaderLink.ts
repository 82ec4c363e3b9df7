import { type Ref, useRef } from 'react';
import type { View } from 'react-native';

import useRouter from '@/hooks/useRouter';
import type { TRoutes } from '@/lib/types/TRoutes';

interface IReaderLink {
  /** For the thumbnail that the picture grows from, and returns to. */
  thumbnailRef: Ref<View>;
  handlePressIn: () => void;
  handlePress: () => void;
}

/** What a row or cell needs to open a written day in the reader. */
const useReaderLink = (target: TRoutes['Reader']): IReaderLink => {
  const router = useRouter();
  const thumbnailRef = useRef<View>(null);
  return {
    thumbnailRef,
    handlePressIn: () => undefined,
    handlePress: () => router.push('Reader', target)
  };
};

export default useReaderLink;
