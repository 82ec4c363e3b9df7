interface IReminderToggle {
  hint: string | null;
  /** Resolves with whether the reminder is now on. */
  handleToggle: (isOn: boolean) => Promise<boolean>;
}

const useReminderToggle = (): IReminderToggle => ({ hint: null, handleToggle: async () => false });

export default useReminderToggle;
