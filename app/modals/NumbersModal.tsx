import type { ReactElement } from 'react';

import Screen from '@/components/views/Screen';

const NumbersModal = (): ReactElement => <Screen>{null}</Screen>;

export default NumbersModal;
