import { groupBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Prompt from '@/components/views/Prompt';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import type { IImportFlow } from '@/hooks/archive/useImport';
import { WORDING } from '@/lib/constants/wording';
import type { IStagedImport } from '@/operations/archive/stageImport';
import { formatDates, formatSummary } from '@/utils/archive/formatArchive';
import type { IKeptDay } from '@/utils/archive/keepDays';

import MissingPhotos from './MissingPhotos';
import TaskOverlay from './TaskOverlay';

const { archive, common } = WORDING;

interface IQuestionProps {
  staged: IStagedImport;
  flow: IImportFlow;
}

const KeptDays = ({ days }: { days: IKeptDay[] }): ReactElement => (
  <RowGroup>
    {Object.entries(groupBy(days, ({ as }) => as)).map(([as, alike]) => (
      <Row
        key={as}
        label={formatDates(alike.map(({ date }) => date))}
        note={archive.keptAs[as as IKeptDay['as']]}
        testID={`import-kept-${as}`}
      />
    ))}
  </RowGroup>
);

const Question = ({ staged, flow }: IQuestionProps): ReactElement => {
  const { summary, present, lacked, missingPhotos } = staged;
  const plainTitle = present ? archive.confirmTitle : archive.restoreTitle;
  return (
    <Prompt title={lacked.length > 0 ? archive.keepTitle(lacked.length) : plainTitle}>
      {lacked.length > 0 && <KeptDays days={lacked} />}
      <RowGroup>
        <Row label={archive.inArchive} note={formatSummary(summary)} testID="import-archive" />
        <Row
          label={archive.onDevice}
          note={formatSummary(present ?? { entryCount: 0, latestDate: null })}
          testID="import-present"
        />
      </RowGroup>
      <MissingPhotos photos={missingPhotos} />
      {lacked.length > 0 && (
        <TextButton
          label={archive.keep(lacked.length)}
          testID="import-keep"
          onPress={() => flow.handleConfirm('keep')}
        />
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
        isSettled={state.step === 'finished' && state.outcome.kept !== null}
        onClose={flow.handleClose}
      >
        {({ staged, kept }) =>
          kept ? (
            <Prompt title={archive.importedTitle}>
              <RowGroup>
                <Row label={archive.inArchive} note={formatSummary(staged.summary)} />
              </RowGroup>
              {kept.length > 0 && (
                <>
                  <AppText>{archive.kept(kept.length)}</AppText>
                  <KeptDays days={kept} />
                </>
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
