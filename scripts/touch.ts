import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Page } from '@playwright/test';

type TPoint = [x: number, y: number];

const STEP_MS = 16;

/**
 * Real touch events. Each carries the time at which the finger would have got there, so a busy
 * machine cannot turn a flick into a slow drag.
 */
export class Fingers {
  private time = 0;
  private points: TPoint[] = [];

  private constructor(private readonly session: CDPSession) {}

  static async on(page: Page): Promise<Fingers> {
    return new Fingers(await page.context().newCDPSession(page));
  }

  private send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: TPoint[]): Promise<unknown> {
    this.points = points;
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    return this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: this.time / 1000
    });
  }

  async down(...points: TPoint[]): Promise<void> {
    this.time = Math.max(this.time, Date.now());
    await this.send('touchStart', points);
  }

  async move(targets: TPoint[], milliseconds: number): Promise<void> {
    const starts = this.points;
    const steps = Math.max(1, Math.round(milliseconds / STEP_MS));
    const sent: Promise<unknown>[] = [];
    for (let step = 1; step <= steps; step++) {
      this.time += STEP_MS;
      await sleep(this.time - Date.now());
      const points = starts.map(([x, y], finger): TPoint => {
        const [toX, toY] = targets[finger] ?? [x, y];
        return [x + ((toX - x) * step) / steps, y + ((toY - y) * step) / steps];
      });
      sent.push(this.send('touchMove', points));
    }
    await Promise.all(sent);
  }

  /** Rests where they are, so that lifting them throws nothing. */
  async rest(): Promise<void> {
    this.time += 160;
    await sleep(this.time - Date.now());
  }

  async up(): Promise<void> {
    this.time += 4;
    await this.send('touchEnd', []);
  }

  async flick(from: TPoint, to: TPoint, milliseconds: number = 96): Promise<void> {
    await this.down(from);
    await this.move([to], milliseconds);
    await this.up();
  }

  /** Flicks, and comes down again at once, so that what was thrown is still in flight. */
  async flickAndCatch(from: TPoint, to: TPoint): Promise<void> {
    await this.down(from);
    await this.move([to], 48);
    await Promise.all([this.up(), this.down(to)]);
  }

  async drag(from: TPoint, to: TPoint, milliseconds: number = 240): Promise<void> {
    await this.down(from);
    await this.move([to], milliseconds);
    await this.rest();
    await this.up();
  }

  /** Two fingers level with a centre, moving from one distance apart to another. */
  async pinch([x, y]: TPoint, from: number, to: number, milliseconds: number = 240): Promise<void> {
    await this.down([x - from / 2, y], [x + from / 2, y]);
    await this.move(
      [
        [x - to / 2, y],
        [x + to / 2, y]
      ],
      milliseconds
    );
    await this.rest();
    await this.up();
  }

  /** Lifts on time, whether or not the page has dealt with the touch by then. */
  async press(point: TPoint, milliseconds: number): Promise<void> {
    const landed = this.down(point);
    await sleep(milliseconds);
    this.time = Date.now();
    await Promise.all([landed, this.send('touchEnd', [])]);
  }

  /** Two taps as a hurried finger makes them, far enough apart for the screen to change between. */
  async doubleTap(point: TPoint): Promise<void> {
    const first = this.tap(point);
    await sleep(150);
    await Promise.all([first, this.tap(point)]);
  }

  async tap(point: TPoint, times: number = 1): Promise<void> {
    this.time = Math.max(this.time, Date.now());
    const sent: Promise<unknown>[] = [];
    for (let tap = 0; tap < times; tap++) {
      sent.push(this.send('touchStart', [point]));
      this.time += 30;
      sent.push(this.send('touchEnd', []));
      this.time += 50;
    }
    await Promise.all(sent);
  }
}
