import type { ComponentType } from 'react';

export interface ICardStyle<TContent> {
  /** Part of the saved file's name. */
  id: string;
  name: string;
  Card: ComponentType<TContent>;
}

export type TCardStyles<TContent> = [ICardStyle<TContent>, ...ICardStyle<TContent>[]];
