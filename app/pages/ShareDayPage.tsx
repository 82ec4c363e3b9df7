const ShareDayPage = (): null => null;

export default ShareDayPage;
