import { type ReactElement, type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import ErrorNote from '@/components/text/ErrorNote';
import ScrollBody from '@/components/views/ScrollBody';
import useCardExport from '@/hooks/share/useCardExport';
import { CARD } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import { getFittedSize } from '@/utils/photoUtils';

import CardCanvas from './CardCanvas';
import ExportStatus from './ExportStatus';
import type { ICardStyle, TCardStyles } from './ICardStyle';
import StyleChooser from './StyleChooser';

export interface IStudioState {
  styleId: string;
  isBusy: boolean;
  /** To be called when the card's content changes. */
  onChange: () => void;
}

interface ICardStudioProps<TContent> {
  /** The day or week, for the file's name. */
  date: string;
  styles: TCardStyles<TContent>;
  content: TContent;
  /** Choices that belong to one style. */
  renderOptions?: (state: IStudioState) => ReactNode;
}

const words = WORDING.share;

/** Choose a style, see it, then save or send it. The preview is the very view that is captured. */
const CardStudio = <TContent extends object>({
  date,
  styles,
  content,
  renderOptions
}: ICardStudioProps<TContent>): ReactElement => {
  const [style, setStyle] = useState(styles[0]);
  const [width, setWidth] = useState<number>();
  const { cardRef, photoWait, isBusy, outcome, failure, handleExport, handleReset } = useCardExport(
    `lucky-diary-${date}-${style.id}`
  );

  const handleChoose = (chosen: ICardStyle<TContent>): void => {
    setStyle(chosen);
    handleReset();
  };

  return (
    <ScrollBody>
      <View
        className="min-h-[200px] grow items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(getFittedSize(CARD, layout).width)
        }
      >
        <View
          accessible
          role="img"
          aria-label={words.preview(style.name)}
          className="absolute"
          style={{ opacity: width ? 1 : 0 }}
        >
          <CardCanvas
            testID="share-card"
            width={width ?? CARD.width}
            cardRef={cardRef}
            photoWait={photoWait}
          >
            <style.Card {...content} />
          </CardCanvas>
        </View>
        <ExportStatus isBusy={isBusy} outcome={outcome} />
      </View>
      {renderOptions?.({ styleId: style.id, isBusy, onChange: handleReset })}
      <StyleChooser
        styles={styles}
        content={content}
        chosen={style}
        disabled={isBusy}
        onChoose={handleChoose}
      />
      <ErrorNote message={failure} />
      {outcome === 'denied' && (
        <TextButton
          kind="plain"
          label={WORDING.common.openSettings}
          onPress={() => Linking.openSettings()}
        />
      )}
      <View className="flex-row gap-2">
        <TextButton
          testID="share-send"
          kind="secondary"
          className="grow"
          label={words.send}
          disabled={isBusy}
          onPress={() => handleExport('send')}
        />
        <TextButton
          testID="share-save"
          className="shrink grow"
          label={words.save}
          disabled={isBusy}
          onPress={() => handleExport('save')}
        />
      </View>
    </ScrollBody>
  );
};

export default CardStudio;
