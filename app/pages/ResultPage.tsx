const ResultPage = (): null => null;

export default ResultPage;
