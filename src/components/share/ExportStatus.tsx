import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import type { TCardOutcome } from '@/device/cardImages/ICardImages';
import { WORDING } from '@/lib/constants/wording';

interface IExportStatusProps {
  isBusy: boolean;
  outcome: TCardOutcome | undefined;
}

const words = WORDING.share;

/** Floats over the foot of the preview, so that nothing moves when it comes. */
const ExportStatus = ({ isBusy, outcome }: IExportStatusProps): ReactElement | null => {
  const done = outcome === 'saved' || outcome === 'downloaded' ? words.outcomes[outcome] : null;

  // On a phone the role alone is not spoken.
  useEffect(() => {
    if (done) AccessibilityInfo.announceForAccessibility(done);
  }, [done]);

  if (!isBusy && !done) return null;
  return (
    <View className="absolute bottom-2 max-w-full flex-row items-center gap-2 rounded-xl border border-line bg-surface px-3 py-2">
      {done !== null && <Glyph name="check" color="accent" size={18} />}
      <AppText
        testID={done ? 'share-done' : undefined}
        role="status"
        variant="subtitle"
        color="ink"
        maxScale={1.5}
        className="shrink"
      >
        {done ?? words.working}
      </AppText>
    </View>
  );
};

export default ExportStatus;
