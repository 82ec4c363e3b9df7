import { lazy, type ReactElement, Suspense, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from '@/components/text/AppText';
import type { IExportFlow } from '@/hooks/archive/useExport';
import type { IImportFlow } from '@/hooks/archive/useImport';
import { WORDING } from '@/lib/constants/wording';

// Loaded on first use, because the first launch and This Week can start these flows.
const ExportSheet = lazy(() => import('./ExportSheet'));
const ImportSheet = lazy(() => import('./ImportSheet'));

const { importCancelled } = WORDING.archive;

export const ExportView = ({ flow }: { flow: IExportFlow }): ReactElement => (
  <Suspense>{flow.state && <ExportSheet flow={flow} />}</Suspense>
);

/** The sheet of an import, or the line which says that it was cancelled. */
export const ImportView = ({ flow }: { flow: IImportFlow }): ReactElement => {
  const { state, isCancelled } = flow;

  useEffect(() => {
    if (isCancelled) AccessibilityInfo.announceForAccessibility(importCancelled);
  }, [isCancelled]);

  return (
    <Suspense>
      {state && <ImportSheet flow={flow} />}
      {isCancelled && (
        <AppText
          role="status"
          variant="subtitle"
          color="ink"
          testID="import-cancelled"
          className="px-4"
        >
          {importCancelled}
        </AppText>
      )}
    </Suspense>
  );
};
