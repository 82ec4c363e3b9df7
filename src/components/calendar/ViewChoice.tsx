import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { TCalendarView } from '@/utils/calendarUtils';

interface IViewChoiceProps {
  chosen: TCalendarView;
  onChoose: (view: TCalendarView) => void;
}

const VIEWS = ['week', 'month'] as const;

const words = WORDING.calendar;

const ViewChoice = ({ chosen, onChoose }: IViewChoiceProps): ReactElement => (
  <View
    role="radiogroup"
    aria-label={words.viewChoice}
    className="flex-row rounded-full border border-line bg-surface"
  >
    {VIEWS.map((view) => (
      <Tappable
        key={view}
        testID={`calendar-view-${view}`}
        role="radio"
        aria-checked={view === chosen}
        className={`h-11 justify-center rounded-full px-3 ${view === chosen ? 'bg-accent' : ''}`}
        onPress={() => onChoose(view)}
      >
        <AppText variant="subtitle" color={view === chosen ? 'onAccent' : 'ink'} maxScale={1.3}>
          {words.views[view]}
        </AppText>
      </Tappable>
    ))}
  </View>
);

export default ViewChoice;
