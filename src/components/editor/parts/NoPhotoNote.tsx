import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import useDayLibrary from '@/hooks/editor/useDayLibrary';
import { WORDING } from '@/lib/constants/wording';
import { useMoment } from '@/providers/ClockProvider';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatWeekday } from '@/utils/formatUtils';

interface INoPhotoNoteProps {
  date: string;
  onPress: () => void;
}

/** Says that an earlier day has no photo, since none can be taken now, before it is written. */
const NoPhotoNote = ({ date, onPress }: INoPhotoNoteProps): ReactElement | null => {
  const { access, photos } = useDayLibrary(date, useMoment().zone);

  const hasNone = access && photos?.every(({ isSample }) => isSample);
  const cause = hasNone ? (photos?.length ? 'samples' : access) : null;
  const message = cause && WORDING.editor.noPhoto[cause](formatWeekday(getWeekdayIndex(date)));

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    if (cause !== 'samples') Keyboard.dismiss();
  }, [cause, message]);

  if (!message) return null;
  return (
    <Tappable
      testID="editor-no-photo"
      className="flex-row items-center gap-3 rounded-xl border border-accent bg-surface p-3"
      onPress={onPress}
    >
      <Glyph name="missingPhoto" color="accent" />
      <AppText variant="subtitle" color="ink" maxScale={1.5} className="min-w-0 flex-1">
        {message}
      </AppText>
      <Glyph name="next" color="soft" size={20} />
    </Tappable>
  );
};

export default NoPhotoNote;
