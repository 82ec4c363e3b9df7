import type { ReactElement } from 'react';

import SegmentedChoice from '@/components/buttons/SegmentedChoice';
import { WORDING } from '@/lib/constants/wording';
import type { TCalendarView } from '@/utils/calendarUtils';

interface IViewChoiceProps {
  chosen: TCalendarView;
  onChoose: (view: TCalendarView) => void;
}

const words = WORDING.calendar;

const OPTIONS = (['week', 'month'] as const).map((value) => ({
  value,
  label: words.views[value],
  testID: `calendar-view-${value}`
}));

const ViewChoice = (props: IViewChoiceProps): ReactElement => (
  <SegmentedChoice label={words.viewChoice} options={OPTIONS} {...props} />
);

export default ViewChoice;
