import type { NativeScrollEvent, ScrollView, View } from 'react-native';

import type { IReadingPosition } from '@/lib/types/IReadingPosition';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import {
  countBlocks,
  findBlockAtLine,
  getLineInBlock,
  type IBlockSpan
} from '@/utils/reader/positionUtils';

interface IScrollReading {
  position: IReadingPosition;
  /** How far the diarist has scrolled since the last reading. Positive is onwards. */
  distance: number;
}

interface IBlock {
  date: string;
  block: number;
}

// Less than this is rounding, not the diarist's finger.
const STILL = 1.5;

const getKey = ({ date, block }: IBlock): string => `${date} ${block}`;

/**
 * Translates between a scroller and the reading position by measuring the blocks that are drawn
 * in it. The position changes only when the diarist scrolls, so nothing else can make it drift.
 */
export class BlockScroller {
  private readonly nodes = new Map<string, View>();
  private scroller: ScrollView | null = null;
  private gauge: View | null = null;
  private head: View | null = null;
  private blocks: IBlock[] = [];
  private restoredSize = '';

  /** `inset` is the height of whatever covers the top of the scroller. */
  constructor(
    private position: IReadingPosition,
    private readonly inset: number
  ) {}

  attachScroller(node: ScrollView | null): void {
    this.scroller = node;
  }

  /** The first thing in the scroller. */
  attachHead(node: View | null): void {
    this.head = node;
  }

  /** Something whose size changes with the width and with the text size. */
  attachGauge(node: View | null): void {
    this.gauge = node;
  }

  attachBlock(date: string, block: number, node: View | null): void {
    if (node) this.nodes.set(getKey({ date, block }), node);
    else this.nodes.delete(getKey({ date, block }));
  }

  setPages(pages: IReaderPage[]): void {
    this.blocks = pages.flatMap(({ day, block, photo }) =>
      Array.from({ length: photo ? 1 : day.paragraphs.length }, (_, step) => ({
        date: day.date,
        block: block + step
      }))
    );
  }

  /** Where the block being read starts on the screen, if it is drawn. */
  getBlockTop(): number | null {
    const { top, height } = this.getSpan(this.position);
    return height > 0 ? top : null;
  }

  getPosition(): IReadingPosition {
    return this.position;
  }

  /** Scrolls to the position, at first and after each change of size. */
  restore(): void {
    const size = this.getGaugeSize();
    if (size === this.restoredSize) return;
    const y = getLineInBlock(this.getSpan(this.position), this.position.fraction) - this.inset;
    this.scroller?.scrollTo({ y: Math.max(0, y - this.getHeadTop()), animated: false });
    this.restoredSize = size;
  }

  scrollBy(distance: number, animated: boolean): void {
    this.scroller?.scrollTo({
      y: Math.max(0, this.getView().top - this.getHeadTop() + distance),
      animated
    });
  }

  /** Call on every scroll. Null unless the diarist has moved. */
  read({
    contentOffset,
    contentSize,
    layoutMeasurement
  }: NativeScrollEvent): IScrollReading | null {
    if (this.getGaugeSize() !== this.restoredSize) {
      this.restore();
      return null;
    }
    const line = this.getView().top + this.inset;
    const span = this.getSpan(this.position);
    const distance = line - getLineInBlock(span, this.position.fraction);
    // Near an end, the scroller may be unable to reach the position. That is no move either.
    const room =
      distance > 0
        ? contentOffset.y
        : contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (span.height === 0 || Math.abs(distance) < STILL || room < STILL) return null;
    const { index, fraction } = findBlockAtLine(
      this.blocks.length,
      (at) => this.getSpan(this.blocks[at]),
      line
    );
    this.position = { ...this.position, ...this.blocks[index], fraction };
    return { position: this.position, distance };
  }

  /** Whether the day is being read in its writing, and the last of that is in view. */
  isEndInView({ day }: IReaderPage): boolean {
    const view = this.getView();
    const { top, height } = this.getSpan({ date: day.date, block: countBlocks(day) - 1 });
    return (
      this.position.block >= day.photos.length &&
      height > 0 &&
      top + height <= view.top + view.height
    );
  }

  getView(): IBlockSpan {
    return this.scroller?.getNativeScrollRef()?.getBoundingClientRect() ?? { top: 0, height: 0 };
  }

  private getHeadTop(): number {
    return this.head?.getBoundingClientRect().top ?? 0;
  }

  private getSpan(block: IBlock | undefined): IBlockSpan {
    return (
      (block && this.nodes.get(getKey(block))?.getBoundingClientRect()) ?? { top: 0, height: 0 }
    );
  }

  private getGaugeSize(): string {
    const size = this.gauge?.getBoundingClientRect();
    return `${Math.round(size?.width ?? 0)} ${Math.round(size?.height ?? 0)}`;
  }
}
