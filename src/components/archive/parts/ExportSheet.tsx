import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import Prompt from '@/components/views/Prompt';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import type { IExportFlow } from '@/hooks/archive/useExport';
import { WORDING } from '@/lib/constants/wording';
import { formatBytes, formatSummary } from '@/utils/archive/formatArchive';

import MissingPhotos from './MissingPhotos';
import TaskOverlay from './TaskOverlay';

const { archive, common } = WORDING;

const STATUSES = { ...archive.delivered, unconfirmed: archive.unconfirmed };

const ExportSheet = ({ flow }: { flow: IExportFlow }): ReactElement | null => {
  const { state, delivery, isDelivering } = flow;
  return (
    state && (
      <TaskOverlay
        label={archive.exportLabel}
        failure={archive.exportFailed}
        state={state}
        isSettled={delivery !== null && delivery !== 'unconfirmed'}
        onClose={flow.handleClose}
      >
        {(ready) => (
          <Prompt title={archive.readyTitle}>
            <RowGroup>
              <Row
                label={formatSummary(ready.summary)}
                note={`${ready.fileName}\n${formatBytes(ready.bytes)}`}
              />
            </RowGroup>
            <MissingPhotos photos={ready.missingPhotos} />
            <AppText aria-live="polite" testID="export-status">
              {delivery ? STATUSES[delivery] : archive.notSavedYet}
            </AppText>
            <ErrorNote message={flow.deliveryError} />
            {delivery === 'unconfirmed' && (
              <TextButton
                label={archive.confirmArrival}
                testID="export-arrived"
                disabled={isDelivering}
                onPress={flow.handleConfirmArrival}
              />
            )}
            {flow.destinations.map((destination, index) => (
              <TextButton
                key={destination}
                kind={index === 0 && !delivery ? 'primary' : 'secondary'}
                label={archive.destinations[destination]}
                testID={`export-${destination}`}
                disabled={isDelivering}
                onPress={() => flow.handleDeliver(destination)}
              />
            ))}
            <TextButton
              kind="plain"
              label={common.close}
              testID="export-close"
              disabled={isDelivering}
              onPress={flow.handleClose}
            />
          </Prompt>
        )}
      </TaskOverlay>
    )
  );
};

export default ExportSheet;
