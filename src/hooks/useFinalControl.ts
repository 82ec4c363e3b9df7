import { useSetAtom } from 'jotai';
import { useLayoutEffect } from 'react';

import { showFinalControlAtom } from '@/atoms/tapShieldAtom';

/**
 * For a control whose tap cannot be undone. When it appears, or a sheet uncovers it, the place of
 * the last tap takes no other for a second.
 */
const useFinalControl = (isFinal: boolean = true): void => {
  const show = useSetAtom(showFinalControlAtom);
  useLayoutEffect(() => (isFinal ? show() : undefined), [isFinal, show]);
};

export default useFinalControl;
