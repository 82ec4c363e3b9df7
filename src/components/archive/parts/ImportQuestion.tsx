import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Prompt from '@/components/views/Prompt';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import { WORDING } from '@/lib/constants/wording';
import type { IStagedImport } from '@/operations/archive/stageImport';
import { getSummary } from '@/utils/archive/diaryRecords';
import { formatSummary } from '@/utils/archive/formatArchive';

import MissingPhotos from './MissingPhotos';

const { archive, common } = WORDING;

interface IImportQuestionProps {
  staged: IStagedImport;
  onConfirm: () => void;
  onCancel: () => void;
}

const ImportQuestion = ({ staged, onConfirm, onCancel }: IImportQuestionProps): ReactElement => (
  <Prompt title={archive.confirmTitle}>
    <RowGroup>
      <Row
        label={archive.inArchive}
        note={formatSummary(getSummary(staged.archive.entries))}
        testID="import-archive"
      />
      <Row label={archive.onDevice} note={formatSummary(staged.present)} testID="import-present" />
    </RowGroup>
    <MissingPhotos photos={staged.missingPhotos} />
    <AppText>{archive.confirmNote}</AppText>
    <TextButton kind="danger" label={archive.confirm} testID="import-confirm" onPress={onConfirm} />
    <TextButton kind="secondary" label={common.cancel} testID="import-cancel" onPress={onCancel} />
  </Prompt>
);

export default ImportQuestion;
