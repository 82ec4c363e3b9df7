const StatsTab = (): null => null;

export default StatsTab;
