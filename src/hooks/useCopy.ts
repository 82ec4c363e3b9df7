import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { copyText } from '@/device/clipboard';
import { logFailure } from '@/device/log';
import { WORDING } from '@/lib/constants/wording';

const SHOWN_MS = 2000;

interface ICopy {
  /** What to show for a moment after a copy. It has been read out already. */
  outcome: { isCopied: boolean; message: string } | null;
  handleCopy: (text: string) => void;
}

const words = WORDING.editor;

/** Puts text on the clipboard, and says how that went. */
const useCopy = (): ICopy => {
  const [outcome, setOutcome] = useState<ICopy['outcome']>(null);

  useEffect(() => {
    if (!outcome) return;
    AccessibilityInfo.announceForAccessibility(outcome.message);
    const timer = setTimeout(() => setOutcome(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  const handleCopy = (text: string): void =>
    void copyText(text).then(
      () => setOutcome({ isCopied: true, message: words.copied }),
      (error) => {
        logFailure('Copying', error);
        setOutcome({ isCopied: false, message: words.notCopied });
      }
    );

  return { outcome, handleCopy };
};

export default useCopy;
