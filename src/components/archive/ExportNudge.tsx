import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { exportPutOffAtom } from '@/atoms/settingAtoms';
import TextButton from '@/components/buttons/TextButton';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useBackupState from '@/hooks/archive/useBackupState';
import useExport from '@/hooks/archive/useExport';
import { WORDING } from '@/lib/constants/wording';

import { ExportView } from './parts/FlowViews';

const DUE_AT_DAYS = 30;
const PUT_OFF_FOR_DAYS = 14;

const { archive } = WORDING;

/** One quiet row, once enough days would be lost with the device. */
const ExportNudge = (): ReactElement => {
  const days = useBackupState()?.unexportedDays ?? 0;
  const [putOffAt, setPutOffAt] = useAtom(exportPutOffAtom);
  const flow = useExport();

  const dueAt = putOffAt === null ? DUE_AT_DAYS : putOffAt + PUT_OFF_FOR_DAYS;

  return (
    <>
      {days >= dueAt && (
        <RowGroup>
          <View className="flex-row items-center">
            <View className="flex-1">
              <Row
                label={archive.daysAtRisk(days)}
                note={archive.exportNow}
                icon="share"
                testID="week-export"
                onPress={flow.handleStart}
              />
            </View>
            <TextButton
              kind="plain"
              label={archive.later}
              testID="week-export-later"
              onPress={() => setPutOffAt(days)}
            />
          </View>
        </RowGroup>
      )}
      <ExportView flow={flow} />
    </>
  );
};

export default ExportNudge;
