import { archive } from './wording/archive';
import { calendar } from './wording/calendar';
import { common } from './wording/common';
import { dayMap } from './wording/dayMap';
import { editor } from './wording/editor';
import { envelope } from './wording/envelope';
import { photos } from './wording/photos';
import { purchase } from './wording/purchase';
import { reader } from './wording/reader';
import { reminder } from './wording/reminder';
import { result } from './wording/result';
import { settings } from './wording/settings';
import { share } from './wording/share';
import { stats } from './wording/stats';
import { week } from './wording/week';
import { welcome } from './wording/welcome';

/** Everything the app says, by subject. */
export const WORDING = {
  archive,
  calendar,
  common,
  dayMap,
  editor,
  envelope,
  photos,
  purchase,
  reader,
  reminder,
  result,
  settings,
  share,
  stats,
  week,
  welcome
};
