import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import BarHeader from '@/components/headers/BarHeader';
import AppText from '@/components/text/AppText';
import EmptyLine from '@/components/views/EmptyLine';
import TopFade from '@/components/views/TopFade';
import useRemovedList from '@/hooks/removed/useRemovedList';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';

import RemovedRow from './parts/RemovedRow';

const words = WORDING.removed;

const RemovedList = (): ReactElement => {
  const router = useRouter();
  const items = useRemovedList();
  return (
    <>
      <BarHeader title={words.title} onLeave={router.goBack} />
      <View className="flex-1">
        <FlatList
          data={items}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <RemovedRow
              item={item}
              onPress={() => router.push('Removed', { id: String(item.id) })}
            />
          )}
          ListHeaderComponent={<AppText variant="subtitle">{words.rule}</AppText>}
          ListEmptyComponent={items && <EmptyLine message={words.empty} />}
          contentContainerClassName="grow gap-2 px-4 pb-4 pt-3"
        />
        <TopFade />
      </View>
    </>
  );
};

export default RemovedList;
