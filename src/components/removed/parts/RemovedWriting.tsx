import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import AppText from '@/components/text/AppText';
import TopFade from '@/components/views/TopFade';
import type { IDraft } from '@/lib/types/diary/IDraft';

import RemovedPhoto from './RemovedPhoto';

interface IRemovedWritingProps {
  writing: IDraft;
  /** What stands above it. */
  note: string;
}

/** A list, so that the longest writing and a hundred photos are not all drawn at once. */
const RemovedWriting = ({
  writing: { body, photos },
  note
}: IRemovedWritingProps): ReactElement => (
  <View className="flex-1">
    <FlatList
      testID="removed-writing"
      tabIndex={0}
      data={[...(body ? body.split(/\r?\n/) : []), ...photos]}
      keyExtractor={(_block, index) => String(index)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <AppText selectable variant="prose">
            {item || ' '}
          </AppText>
        ) : (
          <RemovedPhoto photo={item} />
        )
      }
      ListHeaderComponent={
        <AppText testID="removed-note" variant="subtitle" className="pb-3">
          {note}
        </AppText>
      }
      windowSize={5}
      contentContainerClassName="px-4 pb-4 pt-3"
    />
    <TopFade />
  </View>
);

export default RemovedWriting;
