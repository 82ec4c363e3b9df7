import { useQueryClient } from '@tanstack/react-query';

import { pageAtom, switchModeAtom } from '@/atoms/readerAtoms';
import { logFailure } from '@/device/log';
import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IWindow } from '@/lib/types/reader/IWindow';
import { useReaderStore } from '@/providers/ReaderContext';
import { useServices } from '@/providers/ServicesProvider';
import { saveReadMode } from '@/storage/entriesStorage';
import { getSetting, saveSetting } from '@/storage/settingsStorage';

/** Switches mode, and stores it on the entry in view and for new ones. Nothing is read again. */
const useModeChoice = (): ((mode: TReadMode) => void) => {
  const store = useReaderStore();
  const queryClient = useQueryClient();
  const { database } = useServices();

  const saveMode = async (readMode: TReadMode): Promise<void> => {
    const page = store.get(pageAtom);
    saveSetting('lastReadMode', readMode);
    if (getSetting('fixedReadMode')) saveSetting('fixedReadMode', readMode);
    if (!page || page.kind === 'close') return;
    const { date } = page.day;
    await database.write((sql) => saveReadMode(sql, date, readMode));
    queryClient.setQueriesData<IWindow>(
      { queryKey: ['diary', 'reader'] },
      (window) =>
        window && {
          ...window,
          days: window.days.map((day) => (day.date === date ? { ...day, readMode } : day))
        }
    );
  };

  return (mode) => {
    store.set(switchModeAtom, mode);
    saveMode(mode).catch((error) => logFailure('Keeping the reading mode', error));
  };
};

export default useModeChoice;
