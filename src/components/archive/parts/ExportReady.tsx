import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import Prompt from '@/components/views/Prompt';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import type { IExportFlow } from '@/hooks/archive/useExport';
import { WORDING } from '@/lib/constants/wording';
import type { IExport } from '@/operations/archive/exportDiary';
import { formatBytes, formatSummary } from '@/utils/archive/formatArchive';

import MissingPhotos from './MissingPhotos';

const { archive, common } = WORDING;

interface IExportReadyProps {
  ready: IExport;
  flow: IExportFlow;
}

const ExportReady = ({ ready, flow }: IExportReadyProps): ReactElement => (
  <Prompt title={archive.readyTitle}>
    <RowGroup>
      <Row
        label={formatSummary(ready.summary)}
        note={`${ready.fileName}\n${formatBytes(ready.bytes)}`}
      />
    </RowGroup>
    <MissingPhotos photos={ready.missingPhotos} />
    <AppText aria-live="polite" testID="export-status">
      {flow.deliveredTo ? archive.delivered[flow.deliveredTo] : archive.notSavedYet}
    </AppText>
    <ErrorNote message={flow.deliveryError} />
    {flow.destinations.map((destination, index) => (
      <TextButton
        key={destination}
        kind={index === 0 && !flow.deliveredTo ? 'primary' : 'secondary'}
        label={archive.destinations[destination]}
        testID={`export-${destination}`}
        disabled={flow.isDelivering}
        onPress={() => flow.handleDeliver(destination)}
      />
    ))}
    <TextButton
      kind="plain"
      label={common.close}
      testID="export-close"
      disabled={flow.isDelivering}
      onPress={flow.handleClose}
    />
  </Prompt>
);

export default ExportReady;
