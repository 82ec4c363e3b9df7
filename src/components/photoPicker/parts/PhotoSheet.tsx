import { FlashList } from '@shopify/flash-list';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import FooterError from '@/components/text/FooterError';
import SheetHeader from '@/components/views/SheetHeader';
import type { IPhotoSheet } from '@/hooks/editor/usePhotoSheet';
import { WORDING } from '@/lib/constants/wording';
import { formatDay } from '@/utils/formatUtils';

import ConfirmButton from './ConfirmButton';
import SheetPhoto from './SheetPhoto';
import Spinner from './Spinner';

interface IPhotoSheetProps {
  date: string;
  sheet: IPhotoSheet;
  warning: string | null;
}

const GRID = { paddingHorizontal: 14, paddingVertical: 4 };

const words = WORDING.photos;

const PhotoSheet = ({ date, sheet, warning }: IPhotoSheetProps): ReactElement => {
  const { access, photos, selectedKeys, zone, handleToggle } = sheet;

  const isEmpty = photos.length === 0 && access !== undefined;
  const takeButton = sheet.canTakePhoto && (
    <TextButton
      testID="sheet-camera"
      kind={isEmpty ? 'primary' : 'secondary'}
      className="grow"
      label={words.take}
      disabled={sheet.isLoading}
      onPress={sheet.handleTakePhoto}
    />
  );

  return (
    <>
      <SheetHeader title={words.title} subtitle={formatDay(date)}>
        <ConfirmButton
          testID="sheet-confirm"
          label={words.add(sheet.selectedCount)}
          disabled={!sheet.canConfirm}
          onPress={sheet.handleConfirm}
        />
      </SheetHeader>
      <View className="flex-1">
        {photos.length > 0 && (
          <FlashList
            // A sheet has no height at first, and a list in its flow would grow to draw every photo.
            style={StyleSheet.absoluteFill}
            numColumns={3}
            data={photos}
            extraData={selectedKeys}
            keyExtractor={(photo) => photo.key}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={GRID}
            renderItem={({ item }) => (
              <SheetPhoto
                photo={item}
                zone={zone}
                isSelected={selectedKeys.has(item.key)}
                onToggle={handleToggle}
              />
            )}
          />
        )}
        {isEmpty && (
          <ScrollView contentContainerClassName="grow justify-center gap-4 p-8">
            {access === 'none' ? (
              <ErrorNote message={words.denied} />
            ) : (
              <AppText color="soft" className="text-center">
                {access === 'limited' ? words.noneShared : words.none}
              </AppText>
            )}
            <View className="flex-row">{takeButton}</View>
          </ScrollView>
        )}
        {sheet.isLoading && <Spinner />}
      </View>
      <View className="gap-2 px-4 py-2">
        <FooterError message={compact([sheet.problem, warning]).join('\n')} />
        {access === 'limited' && (
          <>
            {!isEmpty && <AppText variant="label">{words.limited}</AppText>}
            <TextButton kind="secondary" label={words.shareMore} onPress={sheet.handleWiden} />
          </>
        )}
        {(access === 'none' || sheet.isCameraDenied) && (
          <TextButton label={WORDING.common.openSettings} onPress={() => Linking.openSettings()} />
        )}
        {access !== 'none' && (
          <View className="flex-row flex-wrap gap-2">
            {!isEmpty && takeButton}
            <TextButton
              testID="sheet-browse"
              kind="secondary"
              className="shrink grow"
              label={words.browse}
              disabled={sheet.isLoading}
              onPress={sheet.handleBrowse}
            />
          </View>
        )}
      </View>
    </>
  );
};

export default PhotoSheet;
