const DayMapPage = (): null => null;

export default DayMapPage;
