import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useBackupState from '@/hooks/archive/useBackupState';
import useExport from '@/hooks/archive/useExport';
import useImport from '@/hooks/archive/useImport';
import { WORDING } from '@/lib/constants/wording';
import { useMoment } from '@/providers/ClockProvider';
import type { IBackupState } from '@/storage/backupStorage';
import { getLocalDate } from '@/utils/dateUtils';
import { formatFullDate } from '@/utils/formatUtils';

import { ExportView, ImportView } from './parts/FlowViews';

const { archive } = WORDING;

const LastExport = ({ lastExport, unexportedDays: days }: IBackupState): ReactElement => {
  const { zone } = useMoment();
  if (!lastExport) {
    const note = days > 0 ? archive.daysAtRisk(days) : undefined;
    return <Row icon="clock" label={archive.neverExported} note={note} testID="last-export" />;
  }
  const day = formatFullDate(getLocalDate({ instant: Date.parse(lastExport.exportedAt), zone }));
  return (
    <Row
      icon="clock"
      label={lastExport.via === 'download' ? archive.lastDownload(day) : archive.lastExport(day)}
      note={archive.daysSince(days)}
      testID="last-export"
    />
  );
};

const BackupGroup = (): ReactElement => {
  const backup = useBackupState();
  const exporting = useExport();
  const importing = useImport();
  return (
    <View className="gap-2">
      <RowGroup>
        {backup && <LastExport {...backup} />}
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
      <ImportView flow={importing} />
      <AppText variant="note" className="px-4">
        {archive.onlyBackup}
      </AppText>
      <ExportView flow={exporting} />
    </View>
  );
};

export default BackupGroup;
