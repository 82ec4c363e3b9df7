const useReminders = (): void => undefined;

export default useReminders;
