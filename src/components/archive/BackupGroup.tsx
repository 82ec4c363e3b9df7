import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useExport from '@/hooks/archive/useExport';
import useImport from '@/hooks/archive/useImport';
import { WORDING } from '@/lib/constants/wording';

import ExportReady from './parts/ExportReady';
import ImportDone from './parts/ImportDone';
import ImportQuestion from './parts/ImportQuestion';
import TaskOverlay from './parts/TaskOverlay';

const { archive } = WORDING;

const BackupGroup = (): ReactElement => {
  const exporting = useExport();
  const importing = useImport();
  return (
    <View className="gap-2">
      <RowGroup>
        <Row
          icon="share"
          label={archive.exportLabel}
          note={archive.exportNote}
          testID="settings-export"
          onPress={exporting.handleStart}
        />
        <Row
          icon="download"
          label={archive.importLabel}
          note={archive.importNote}
          testID="settings-import"
          onPress={importing.handleStart}
        />
      </RowGroup>
      <AppText variant="note" className="px-4">
        {archive.onlyBackup}
      </AppText>

      <TaskOverlay
        label={archive.exportLabel}
        failure={archive.exportFailed}
        state={exporting.state}
        onClose={exporting.handleClose}
      >
        {(ready) => <ExportReady ready={ready} flow={exporting} />}
      </TaskOverlay>
      <TaskOverlay
        label={archive.importLabel}
        failure={archive.importFailed}
        state={importing.state}
        onClose={importing.handleClose}
      >
        {({ staged, isCommitted }) =>
          isCommitted ? (
            <ImportDone staged={staged} onClose={importing.handleClose} />
          ) : (
            <ImportQuestion
              staged={staged}
              onConfirm={importing.handleConfirm}
              onCancel={importing.handleClose}
            />
          )
        }
      </TaskOverlay>
    </View>
  );
};

export default BackupGroup;
