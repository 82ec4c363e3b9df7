const CalendarTab = (): null => null;

export default CalendarTab;
