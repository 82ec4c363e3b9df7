const ShareWeekPage = (): null => null;

export default ShareWeekPage;
