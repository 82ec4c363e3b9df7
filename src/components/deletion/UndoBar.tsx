import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import useUndoOffer from '@/hooks/deletion/useUndoOffer';
import { BAR_HEIGHT, GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';

const words = WORDING.deletion;

interface IStripProps {
  text: string;
  isFailure?: boolean;
  disabled?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

const Strip = ({ text, isFailure, disabled, onClose, children }: IStripProps): ReactElement => {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);

  return (
    <View className="min-h-[52px] flex-row items-center rounded-xl border border-soft bg-ink pl-4">
      <AppText
        role={isFailure ? 'alert' : undefined}
        variant="subtitle"
        color="surface"
        maxScale={1.5}
        className="min-w-0 flex-1 py-2"
      >
        {text}
      </AppText>
      {children}
      <Tappable
        aria-label={WORDING.common.close}
        testID="delete-dismiss"
        className="h-11 w-11 items-center justify-center"
        disabled={disabled}
        onPress={onClose}
      >
        <Glyph name="close" color="surface" size={18} />
      </Tappable>
    </View>
  );
};

/** Offers Undo for each day that was just deleted, over every screen and above its foot. */
const UndoBar = (): ReactElement => {
  const { bottom, left, right } = useSafeAreaInsets();
  const today = useToday();
  const offer = useUndoOffer();
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute gap-2 px-4"
      style={{ bottom: bottom + BAR_HEIGHT + 2 * GUTTER, left, right }}
    >
      {offer.notice && <Strip {...offer.notice} onClose={offer.handleDismissNotice} />}
      {offer.days.map((day) => {
        const name = formatDayFrom(day.date, today);
        return (
          <Strip
            key={day.id}
            text={words.deleted(name)}
            disabled={offer.isRestoring}
            onClose={() => offer.handleDismiss(day)}
          >
            <Tappable
              aria-label={words.undoLabel(name)}
              testID="delete-undo"
              className="min-h-[52px] justify-center px-3"
              disabled={offer.isRestoring}
              onFocus={() => offer.handleFocusChange(true)}
              onBlur={() => offer.handleFocusChange(false)}
              onPress={() => offer.handleUndo(day)}
            >
              <AppText variant="strong" color="surface" maxScale={1.5} className="underline">
                {words.undo}
              </AppText>
            </Tappable>
          </Strip>
        );
      })}
    </View>
  );
};

export default UndoBar;
