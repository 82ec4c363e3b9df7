import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import useCopy from '@/hooks/useCopy';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';

interface IEntryActionsProps {
  page: TPage;
  onClose: () => void;
  onDelete: () => void;
}

/** What can be done with an entry, under its date. One row, so that the page shows above the menu. */
const EntryActions = ({ page, onClose, onDelete }: IEntryActionsProps): ReactElement => {
  const router = useRouter();
  const today = useToday();
  const { outcome, handleCopy } = useCopy();

  const { date, body } = page.day;
  const photoId = page.kind === 'photo' ? page.photo.id : undefined;

  const open = (
    screen: 'Editor' | 'DayMap' | 'ShareDay',
    params: TRoutes['DayMap'] = { date }
  ): void => {
    onClose();
    router.navigate(screen, params);
  };

  const actions = [
    ['edit', () => open('Editor')],
    ['map', () => open('DayMap', { date, photoId })],
    ['share', () => open('ShareDay')],
    ['copy', () => handleCopy(body)],
    ['delete', onDelete]
  ] as const;

  return (
    <View className="mt-1 border-t border-line pb-1">
      <View className="flex-row flex-wrap justify-between gap-x-4 px-4 pt-3">
        <AppText role="heading" variant="subtitle">
          {formatDayFrom(date, today)}
        </AppText>
        {outcome && (
          <AppText variant="subtitle" color={outcome.isCopied ? 'accent' : 'danger'}>
            {outcome.message}
          </AppText>
        )}
      </View>
      <View className="flex-row px-1">
        {actions.map(([name, handlePress]) => (
          <Tappable
            key={name}
            testID={`reader-${name}`}
            className="flex-1 items-center gap-1 py-3"
            onPress={handlePress}
          >
            <Glyph name={name} color={name === 'delete' ? 'danger' : 'accent'} />
            <AppText
              variant="note"
              maxScale={1.3}
              className="text-center"
              color={name === 'delete' ? 'danger' : 'ink'}
            >
              {WORDING.reader[name]}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
};

export default EntryActions;
