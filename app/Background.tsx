import type { ReactElement } from 'react';

import UndoBar from '@/components/deletion/UndoBar';
import useReminders from '@/hooks/reminder/useReminders';
import useAppIcon from '@/hooks/settings/useAppIcon';
import useDayMarker from '@/hooks/useDayMarker';
import useShotRecovery from '@/hooks/useShotRecovery';

import usePreloading from './usePreloading';

/** What goes on beside the screens. None of it is needed until the first one shows. */
export const Background = (): ReactElement => {
  useShotRecovery();
  useReminders();
  usePreloading();
  useAppIcon();
  useDayMarker();
  return <UndoBar />;
};
