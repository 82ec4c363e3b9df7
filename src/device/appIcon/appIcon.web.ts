import type { IAppIcon } from './appIcon';

export const appIcon: IAppIcon = {
  changes: 'tabOnly',
  // public/index.html sets the same link at launch.
  show: async (theme) =>
    document.querySelector('link[rel=icon]')?.setAttribute('href', `/icons/${theme}.png`)
};
