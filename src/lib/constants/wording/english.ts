import { archive } from './en/archive';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { continuous } from './en/continuous';
import { damage } from './en/damage';
import { dayMap } from './en/dayMap';
import { deletion } from './en/deletion';
import { editor } from './en/editor';
import { envelope } from './en/envelope';
import { failure } from './en/failure';
import { find } from './en/find';
import { formats } from './en/formats';
import { photos } from './en/photos';
import { purchase } from './en/purchase';
import { reader } from './en/reader';
import { reminder } from './en/reminder';
import { removed } from './en/removed';
import { result } from './en/result';
import { settings } from './en/settings';
import { share } from './en/share';
import { stats } from './en/stats';
import { week } from './en/week';
import { welcome } from './en/welcome';

export const ENGLISH = {
  archive,
  calendar,
  common,
  continuous,
  damage,
  dayMap,
  deletion,
  editor,
  envelope,
  failure,
  find,
  formats,
  photos,
  purchase,
  reader,
  reminder,
  removed,
  result,
  settings,
  share,
  stats,
  week,
  welcome
};
