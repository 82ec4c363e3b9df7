import type { ReactElement } from 'react';

import AppText from '@/components/text/AppText';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import { WORDING } from '@/lib/constants/wording';
import { formatDates } from '@/utils/archive/formatArchive';
import type { IKeepOutcome } from '@/utils/archive/keepDays';

const { archive } = WORDING;

const KINDS = Object.keys(archive.keeping) as (keyof typeof archive.keeping)[];

/** What an import with Keep will do, or has done. */
const KeepOutcome = ({ outcome }: { outcome: IKeepOutcome }): ReactElement => {
  const kinds = KINDS.filter((kind) => outcome[kind].length > 0);
  if (kinds.length === 0 && outcome.mendedCount === 0) {
    return <AppText testID="import-nothing">{archive.nothingToAdd}</AppText>;
  }
  return (
    <RowGroup>
      {kinds.map((kind) => (
        <Row
          key={kind}
          label={archive.keeping[kind]}
          note={formatDates(outcome[kind])}
          color={kind === 'lostLines' ? 'danger' : undefined}
          testID={`import-${kind}`}
        />
      ))}
      {outcome.mendedCount > 0 && (
        <Row label={archive.mended(outcome.mendedCount)} testID="import-mended" />
      )}
    </RowGroup>
  );
};

export default KeepOutcome;
