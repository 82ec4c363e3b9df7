import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useDaySlots from '@/hooks/week/useDaySlots';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { getSaturday, getWeekDates, getWeekId } from '@/utils/dateUtils';
import { formatDay } from '@/utils/formatUtils';
import { isFillable } from '@/utils/weekUtils';

interface IMoveWritingProps {
  date: string;
  hasPhotos: boolean;
  onMove: (to: string) => void;
}

const words = WORDING.editor.move;

/** Offers the week's other open days, latest first, for writing that was begun on the wrong one. */
const MoveWriting = ({ date, hasPhotos, onMove }: IMoveWritingProps): ReactElement | null => {
  const today = useToday();
  const weekId = getWeekId(today);
  const getSlot = useDaySlots(weekId, getSaturday(weekId));

  const [isAsking, setIsAsking] = useState(false);

  const openDays = (getSlot ? getWeekDates(weekId).map(getSlot) : [])
    .filter((slot) => slot.date !== date && !slot.entry && isFillable(slot.access))
    .reverse();

  const handleAsk = (): void => {
    Keyboard.dismiss();
    setIsAsking(true);
  };
  const handleMove = (to: string): void => {
    setIsAsking(false);
    onMove(to);
  };

  if (openDays.length === 0) return null;
  return (
    <>
      <TextButton testID="editor-move" kind="plain" label={words.action} onPress={handleAsk} />
      {isAsking && (
        <Overlay label={words.question} onClose={() => setIsAsking(false)}>
          <Prompt title={words.question}>
            {hasPhotos && <AppText variant="subtitle">{words.photosStay}</AppText>}
            <RowGroup>
              {openDays.map(({ date: to, hasDraft }) => (
                <Row
                  key={to}
                  testID={`move-to-${to}`}
                  label={to === today ? words.today(formatDay(to)) : formatDay(to)}
                  note={hasDraft ? words.hasDraft : undefined}
                  onPress={() => handleMove(to)}
                />
              ))}
            </RowGroup>
            <TextButton
              kind="secondary"
              label={WORDING.common.cancel}
              onPress={() => setIsAsking(false)}
            />
          </Prompt>
        </Overlay>
      )}
    </>
  );
};

export default MoveWriting;
