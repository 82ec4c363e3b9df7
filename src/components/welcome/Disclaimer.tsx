import type { ReactElement } from 'react';

import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import { WORDING } from '@/lib/constants/wording';

const { disclaimer } = WORDING.welcome;

const Disclaimer = (): ReactElement => (
  <RowGroup>
    <Row icon="ticket" label={disclaimer.tickets} />
    <Row icon="stats" label={disclaimer.prediction} />
    <Row icon="lock" label={disclaimer.age} />
    <Row icon="info" label={disclaimer.help} />
  </RowGroup>
);

export default Disclaimer;
