import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Prompt from '@/components/views/Prompt';
import { WORDING } from '@/lib/constants/wording';
import type { IStagedImport } from '@/operations/archive/stageImport';
import { getSummary } from '@/utils/archive/diaryRecords';
import { formatSummary } from '@/utils/archive/formatArchive';

const { archive } = WORDING;

interface IImportDoneProps {
  staged: IStagedImport;
  onClose: () => void;
}

const ImportDone = ({ staged, onClose }: IImportDoneProps): ReactElement => (
  <Prompt title={archive.importedTitle}>
    <AppText>{formatSummary(getSummary(staged.archive.entries))}</AppText>
    <TextButton label={archive.done} testID="import-done" onPress={onClose} />
  </Prompt>
);

export default ImportDone;
