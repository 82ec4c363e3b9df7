import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeContext';

import { EditorModal, OpeningStage, PhotoModal, ReaderPage } from './lateScreens';

/** Loads what a day needs, so that opening one has no pause. */
const usePreloading = (): void => {
  const queryClient = useQueryClient();
  const { fonts } = useServices().device;
  const theme = useTheme();

  useEffect(() => {
    for (const screen of [OpeningStage, ReaderPage, EditorModal, PhotoModal])
      void screen.preload(queryClient);
    fonts.preloadWriting(theme);
  }, [queryClient, fonts, theme]);
};

export default usePreloading;
