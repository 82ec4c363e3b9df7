import type { IPagerState } from '@/hooks/reader/pager/pagerState';

/** A page, and its place in a pager. */
export interface ISlideProps<TKind> {
  page: TKind;
  pager: IPagerState;
  index: number;
}
