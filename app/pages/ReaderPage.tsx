const ReaderPage = (): null => null;

export default ReaderPage;
