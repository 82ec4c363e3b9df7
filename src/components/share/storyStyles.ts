import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';

import type { TCardStyles } from './ICardStyle';
import BoothStory from './stories/BoothStory';
import CalendarStory from './stories/CalendarStory';
import FilmStory from './stories/FilmStory';
import GalleryStory from './stories/GalleryStory';
import GridStory from './stories/GridStory';
import InstantStory from './stories/InstantStory';
import LuckyStory from './stories/LuckyStory';
import MagazineStory from './stories/MagazineStory';
import NewspaperStory from './stories/NewspaperStory';
import NotebookStory from './stories/NotebookStory';
import PhotoStory from './stories/PhotoStory';
import PostcardStory from './stories/PostcardStory';
import RecordStory from './stories/RecordStory';
import TicketStory from './stories/TicketStory';
import TimelineStory from './stories/TimelineStory';
import WordsStory from './stories/WordsStory';

const names = WORDING.share.storyNames;

/** A day's templates, in the chooser's order. */
export const STORY_STYLES: TCardStyles<IStory> = [
  { id: 'photo', name: names.photo, Card: PhotoStory },
  { id: 'instant', name: names.instant, Card: InstantStory },
  { id: 'magazine', name: names.magazine, Card: MagazineStory },
  { id: 'lucky', name: names.lucky, Card: LuckyStory },
  { id: 'film', name: names.film, Card: FilmStory },
  { id: 'postcard', name: names.postcard, Card: PostcardStory },
  { id: 'grid', name: names.grid, Card: GridStory },
  { id: 'ticket', name: names.ticket, Card: TicketStory },
  { id: 'words', name: names.words, Card: WordsStory },
  { id: 'booth', name: names.booth, Card: BoothStory },
  { id: 'newspaper', name: names.newspaper, Card: NewspaperStory },
  { id: 'record', name: names.record, Card: RecordStory },
  { id: 'calendar', name: names.calendar, Card: CalendarStory },
  { id: 'gallery', name: names.gallery, Card: GalleryStory },
  { id: 'notebook', name: names.notebook, Card: NotebookStory },
  { id: 'timeline', name: names.timeline, Card: TimelineStory }
];
