import type { ReactElement } from 'react';

import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';

const words = WORDING.removed;

const RemovedLink = (): ReactElement => {
  const router = useRouter();
  return (
    <RowGroup>
      <Row
        icon="delete"
        label={words.title}
        note={words.note}
        testID="settings-removed"
        onPress={() => router.navigate('Removed')}
      >
        <Glyph name="next" color="soft" />
      </Row>
    </RowGroup>
  );
};

export default RemovedLink;
