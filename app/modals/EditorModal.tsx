import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import Editor from '@/components/editor/Editor';
import Screen from '@/components/views/Screen';
import useOpenedDay from '@/hooks/editor/useOpenedDay';
import type { TRoutes } from '@/lib/types/TRoutes';

const EditorModal = ({ route }: StackScreenProps<TRoutes, 'Editor'>): ReactElement => {
  const day = useOpenedDay(route.params.date);
  return <Screen>{day && <Editor day={day} />}</Screen>;
};

export default EditorModal;
