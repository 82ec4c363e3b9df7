/** An in-memory `IReminderScheduler`. `answer` is what the diarist says when asked. */
export const createFakeReminderScheduler = (state = {}) => {
  const listeners = new Set();
  const fake = {
    permission: 'granted',
    answer: 'granted',
    isFailing: false,
    pending: [],
    shown: [],
    ...state,

    isSupported: true,
    getPermission: async () => fake.permission,
    requestPermission: async () => (fake.permission = fake.answer),
    scheduleDaily: jest.fn(async (notices) => {
      fake.pending = fake.isFailing ? notices.slice(0, 1) : notices;
      if (fake.isFailing) throw new Error('Failed to schedule notification');
    }),
    cancel: async () => {
      fake.pending = [];
    },
    watchTaps: (onTap) => {
      listeners.add(onTap);
      return () => listeners.delete(onTap);
    },

    /** Shows all that has come due by the clock, without the app's help, and returns that. */
    fire: (clock) => {
      const { instant } = clock.getMoment();
      const due = fake.pending.filter((notice) => notice.instant <= instant);
      fake.pending = fake.pending.filter((notice) => notice.instant > instant);
      fake.shown.push(...due);
      return due;
    },
    tap: ({ kind, date }) => listeners.forEach((onTap) => onTap({ kind, date }))
  };
  return fake;
};
