import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import Prompt from '@/components/views/Prompt';
import useDiaryMutation from '@/hooks/useDiaryMutation';
import { WORDING } from '@/lib/constants/wording';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';
import { deleteEntry } from '@/operations/deleteEntry';
import { useToday } from '@/providers/ClockProvider';
import { getErrorMessage } from '@/utils/errorUtils';
import { formatDay } from '@/utils/formatUtils';
import { getDayAccess, isFillable } from '@/utils/weekUtils';

interface IDeletePromptProps {
  day: IReaderDay;
  onClose: () => void;
}

const words = WORDING.reader;

const DeletePrompt = ({ day, onClose }: IDeletePromptProps): ReactElement => {
  const access = getDayAccess(day.date, useToday());
  const { mutate, error, isPending } = useDiaryMutation(deleteEntry);
  return (
    <Prompt title={words.deleteTitle(formatDay(day.date))}>
      <AppText>{words.deleteLoses(day.photos.length, day.ball)}</AppText>
      <AppText>
        {isFillable(access) || access === 'future' ? words.canRefill : words.cannotRefill}
      </AppText>
      <AppText color="soft">{words.editInstead}</AppText>
      <ErrorNote message={error && getErrorMessage(error)} />
      <TextButton
        kind="danger"
        testID="delete-confirm"
        label={words.delete}
        disabled={isPending}
        onPress={() => mutate(day.date, { onSuccess: onClose })}
      />
      <TextButton label={words.keep} onPress={onClose} />
    </Prompt>
  );
};

export default DeletePrompt;
