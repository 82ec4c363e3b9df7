import { BALL_COLORS, HIGHEST_BALL } from '@/lib/constants/lottery';
import type { IEntry } from '@/lib/types/diary/IEntry';

export type TSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

/** The first number in the entry's own sequence that its week has not used. */
export const createBall = async (
  { body, writtenAt, date }: Pick<IEntry, 'body' | 'writtenAt' | 'date'>,
  used: number[],
  sha256: TSha256
): Promise<number> => {
  for (let counter = 0; ; counter++) {
    const hash = await sha256(new TextEncoder().encode(`${body}|${writtenAt}|${date}|${counter}`));
    const ball = (new DataView(hash).getUint32(0) % HIGHEST_BALL) + 1;
    if (!used.includes(ball)) return ball;
  }
};

export const getBallColor = (ball: number): string =>
  BALL_COLORS[Math.floor((ball - 1) / 10)] ?? BALL_COLORS[0];
