import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { undoOffersAtom } from '@/atoms/undoOffersAtom';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import Prompt from '@/components/views/Prompt';
import useDiaryMutation from '@/hooks/useDiaryMutation';
import useDiaryQuery from '@/hooks/useDiaryQuery';
import { WORDING } from '@/lib/constants/wording';
import { deleteEntry } from '@/operations/deleteEntry';
import { useToday } from '@/providers/ClockProvider';
import { getEntry } from '@/storage/entriesStorage';
import { getErrorMessage } from '@/utils/errorUtils';
import { formatDayFrom } from '@/utils/formatUtils';
import { getDayAccess } from '@/utils/weekUtils';

interface IDeletePromptProps {
  date: string;
  onClose: () => void;
}

const words = WORDING.deletion;

const DeletePrompt = ({ date: asked, onClose }: IDeletePromptProps): ReactElement => {
  const today = useToday();
  // The reader moves to a neighbour as the day goes, and must not take the question along.
  const [date] = useState(asked);
  const entry = useDiaryQuery(['deletion', date], (sql) => getEntry(sql, date));
  const setOffers = useSetAtom(undoOffersAtom);
  const { mutate, error, isPending } = useDiaryMutation(async (services) => {
    const id = await deleteEntry(services, date);
    if (id !== null) setOffers((offers) => [...offers, { id, date }]);
    onClose();
  });
  return (
    <Prompt title={words.title(formatDayFrom(date, today))}>
      {entry && <AppText>{words.loses(entry.photos.length, entry.ball)}</AppText>}
      <AppText>
        {getDayAccess(date, today) === 'closed' ? words.cannotRefill : words.canRefill}
      </AppText>
      <AppText>{words.stays}</AppText>
      <AppText color="soft">{words.editInstead}</AppText>
      <ErrorNote message={error && getErrorMessage(error)} />
      <TextButton
        kind="danger"
        testID="delete-confirm"
        label={words.confirm}
        disabled={isPending}
        onPress={() => mutate()}
      />
      <TextButton testID="delete-keep" label={words.keep} onPress={onClose} />
    </Prompt>
  );
};

export default DeletePrompt;
