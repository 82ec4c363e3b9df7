import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Prompt from '@/components/views/Prompt';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import type { IImportFlow } from '@/hooks/archive/useImport';
import { WORDING } from '@/lib/constants/wording';
import type { IStagedImport } from '@/operations/archive/stageImport';
import { formatSummary } from '@/utils/archive/formatArchive';

import KeepOutcome from './KeepOutcome';
import MissingPhotos from './MissingPhotos';
import TaskOverlay from './TaskOverlay';

const { archive, common } = WORDING;

interface IQuestionProps {
  staged: IStagedImport;
  flow: IImportFlow;
}

const Question = ({ staged, flow }: IQuestionProps): ReactElement => {
  const { summary, present, missingPhotos } = staged;
  return (
    <Prompt title={present ? archive.confirmTitle : archive.restoreTitle}>
      <RowGroup>
        <Row label={archive.inArchive} note={formatSummary(summary)} testID="import-archive" />
        <Row
          label={archive.onDevice}
          note={formatSummary(present?.summary ?? { entryCount: 0, latestDate: null })}
          testID="import-present"
        />
      </RowGroup>
      <MissingPhotos photos={missingPhotos} />
      {present && (
        <>
          <AppText variant="subtitle">{archive.keepNote}</AppText>
          <KeepOutcome outcome={present.keeping} />
          <TextButton
            label={archive.keep}
            testID="import-keep"
            onPress={() => flow.handleConfirm('keep')}
          />
        </>
      )}
      <AppText variant="subtitle">{present ? archive.confirmNote : archive.restoreNote}</AppText>
      <TextButton
        kind={present ? 'danger' : 'primary'}
        label={present ? archive.confirm : archive.restore}
        testID="import-confirm"
        onPress={() => flow.handleConfirm('replace')}
      />
      <TextButton
        kind="plain"
        label={common.cancel}
        testID="import-cancel"
        onPress={flow.handleClose}
      />
    </Prompt>
  );
};

const ImportSheet = ({ flow }: { flow: IImportFlow }): ReactElement | null => {
  const { state } = flow;
  return (
    state && (
      <TaskOverlay
        label={archive.importLabel}
        failure={archive.importFailed}
        state={state}
        isSettled={state.step === 'finished' && state.outcome.choice !== null}
        onClose={flow.handleClose}
      >
        {({ staged, choice }) =>
          choice ? (
            <Prompt title={archive.importedTitle}>
              <RowGroup>
                <Row label={archive.inArchive} note={formatSummary(staged.summary)} />
              </RowGroup>
              {choice === 'keep' && staged.present && (
                <KeepOutcome outcome={staged.present.keeping} />
              )}
              <TextButton label={archive.done} testID="import-done" onPress={flow.handleClose} />
            </Prompt>
          ) : (
            <Question staged={staged} flow={flow} />
          )
        }
      </TaskOverlay>
    )
  );
};

export default ImportSheet;
