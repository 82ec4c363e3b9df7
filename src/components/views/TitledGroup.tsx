import type { ReactElement, ReactNode } from 'react';

import Section from '@/components/views/Section';

import RowGroup from './RowGroup';

/** A `RowGroup` under a heading. */
const TitledGroup = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <Section title={title}>
    <RowGroup>{children}</RowGroup>
  </Section>
);

export default TitledGroup;
