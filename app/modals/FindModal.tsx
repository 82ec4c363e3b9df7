import type { ReactElement } from 'react';

import Screen from '@/components/views/Screen';

const FindModal = (): ReactElement => <Screen>{null}</Screen>;

export default FindModal;
