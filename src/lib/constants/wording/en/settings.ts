export const settings = {
  theme: 'Theme',
  themes: {
    retail: 'Kraft paper',
    night: 'Night study',
    grid: 'Grid notebook'
  },
  sample: 'Aa',
  iconNotes: {
    now: 'The app icon changes with the theme.',
    onLeaving: 'The app icon changes with the theme, when you leave the app.',
    tabOnly: 'A browser has no app icon to change, so the icon of the tab follows the theme.'
  },
  iconFailed: 'The phone could not change the app icon. The theme itself is saved.',
  reminder: 'Reminder',
  backup: 'Backup',
  disclaimer: 'Disclaimer'
};
