import type { ENGLISH } from './english';
import { archive } from './ko/archive';
import { calendar } from './ko/calendar';
import { common } from './ko/common';
import { continuous } from './ko/continuous';
import { damage } from './ko/damage';
import { dayMap } from './ko/dayMap';
import { deletion } from './ko/deletion';
import { editor } from './ko/editor';
import { envelope } from './ko/envelope';
import { failure } from './ko/failure';
import { find } from './ko/find';
import { formats } from './ko/formats';
import { photos } from './ko/photos';
import { purchase } from './ko/purchase';
import { reader } from './ko/reader';
import { reminder } from './ko/reminder';
import { removed } from './ko/removed';
import { result } from './ko/result';
import { settings } from './ko/settings';
import { share } from './ko/share';
import { stats } from './ko/stats';
import { week } from './ko/week';
import { welcome } from './ko/welcome';

export const KOREAN: typeof ENGLISH = {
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
