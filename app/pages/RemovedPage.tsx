import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import RemovedItem from '@/components/removed/RemovedItem';
import RemovedList from '@/components/removed/RemovedList';
import Screen from '@/components/views/Screen';
import type { TRoutes } from '@/lib/types/TRoutes';

const RemovedPage = ({ route }: StackScreenProps<TRoutes, 'Removed'>): ReactElement => {
  const id = route.params?.id;
  return <Screen>{id ? <RemovedItem key={id} id={Number(id) || 0} /> : <RemovedList />}</Screen>;
};

export default RemovedPage;
