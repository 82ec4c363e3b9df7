import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import useColumnWidth from '@/hooks/useColumnWidth';
import { WORDING } from '@/lib/constants/wording';

import CardCanvas from './CardCanvas';
import type { ICardStyle } from './ICardStyle';

interface IStyleChooserProps<TContent> {
  styles: ICardStyle<TContent>[];
  content: TContent;
  chosen: ICardStyle<TContent>;
  disabled: boolean;
  onChoose: (style: ICardStyle<TContent>) => void;
}

const STEP = 68;
const MINIATURE_WIDTH = 54;

/** A strip of the cards in miniature. */
const StyleChooser = <TContent extends object>({
  styles,
  content,
  chosen,
  disabled,
  onChoose
}: IStyleChooserProps<TContent>): ReactElement => {
  const inView = Math.ceil(useColumnWidth() / STEP);
  const [first, setFirst] = useState(0);

  // A miniature is a whole card scaled down, and costs a phone as much memory.
  const isNear = (index: number): boolean => index >= first - 2 && index <= first + inView + 1;

  return (
    <View role="radiogroup" aria-label={WORDING.share.styles} className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        contentContainerClassName="grow justify-center px-2"
        onScroll={({ nativeEvent }) => setFirst(Math.floor(nativeEvent.contentOffset.x / STEP))}
      >
        {styles.map((style, index) => (
          <Tappable
            key={style.id}
            testID="share-style"
            role="radio"
            aria-label={style.name}
            aria-checked={style === chosen}
            disabled={disabled}
            className="w-[68px] items-center gap-1"
            onPress={() => onChoose(style)}
          >
            <View
              className={`rounded-xl border-2 p-0.5 ${style === chosen ? 'border-accent' : 'border-transparent'}`}
            >
              <CardCanvas width={MINIATURE_WIDTH}>
                {isNear(index) && <style.Card {...content} />}
              </CardCanvas>
            </View>
            <AppText variant="label" color={style === chosen ? 'accent' : 'soft'} numberOfLines={1}>
              {style.name}
            </AppText>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
};

export default StyleChooser;
