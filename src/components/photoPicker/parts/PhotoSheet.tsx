import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import BarHeader from '@/components/headers/BarHeader';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import FooterError from '@/components/text/FooterError';
import EmptyLine from '@/components/views/EmptyLine';
import ScrollBody from '@/components/views/ScrollBody';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import usePhotoSheet from '@/hooks/editor/usePhotoSheet';
import { WORDING } from '@/lib/constants/wording';
import { formatShortDay } from '@/utils/formatUtils';

import ConfirmButton from './ConfirmButton';
import SheetPhoto from './SheetPhoto';
import Spinner from './Spinner';

interface IPhotoSheetProps {
  date: string;
  photoCount: number;
  onConfirm: (photos: ILibraryPhoto[]) => void;
  onClose: () => void;
}

const GRID = { paddingHorizontal: 14, paddingVertical: 4 };

const words = WORDING.photos;

const PhotoSheet = ({ date, photoCount, onConfirm, onClose }: IPhotoSheetProps): ReactElement => {
  const sheet = usePhotoSheet(date, photoCount);
  const { access, photos, selectedUris, zone, handleToggle } = sheet;
  return (
    <>
      <BarHeader
        leave="close"
        title={words.title}
        subtitle={formatShortDay(date)}
        onLeave={onClose}
      >
        <ConfirmButton
          testID="sheet-confirm"
          label={words.add(sheet.selected.length)}
          disabled={!sheet.canConfirm}
          onPress={() => onConfirm(sheet.selected)}
        />
      </BarHeader>
      <View className="flex-1">
        {photos.length > 0 && (
          <FlashList
            numColumns={3}
            data={photos}
            extraData={selectedUris}
            keyExtractor={(photo) => photo.uri}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={GRID}
            renderItem={({ item }) => (
              <SheetPhoto
                photo={item}
                zone={zone}
                isSelected={selectedUris.has(item.uri)}
                onToggle={handleToggle}
              />
            )}
          />
        )}
        {photos.length === 0 && access && (
          <ScrollBody>
            {access === 'none' ? (
              <View className="grow justify-center">
                <ErrorNote message={words.denied} />
              </View>
            ) : (
              <EmptyLine message={access === 'limited' ? words.noneShared : words.none} />
            )}
          </ScrollBody>
        )}
        {sheet.isLoading && <Spinner />}
      </View>
      <View className="gap-2 px-4 py-2">
        <FooterError message={sheet.problem} />
        {access === 'limited' && (
          <>
            {photos.length > 0 && <AppText variant="label">{words.limited}</AppText>}
            <TextButton kind="secondary" label={words.shareMore} onPress={sheet.handleWiden} />
          </>
        )}
        {access === 'none' ? (
          <TextButton label={WORDING.common.openSettings} onPress={() => Linking.openSettings()} />
        ) : (
          <TextButton
            testID="sheet-browse"
            kind="secondary"
            label={words.browse}
            disabled={sheet.isLoading}
            onPress={sheet.handleBrowse}
          />
        )}
      </View>
    </>
  );
};

export default PhotoSheet;
