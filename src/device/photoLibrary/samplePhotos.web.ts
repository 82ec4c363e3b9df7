import { paintJpeg } from '@/device/jpeg/createJpegBlob.web';
import { BALL_FONT } from '@/lib/constants/fonts';
import { WORDING } from '@/lib/constants/wording';
import { getCalendarDay, getInstantAt } from '@/utils/dateUtils';
import { getPlace } from '@/utils/photoUtils';

import type { ILibraryPhoto } from './IPhotoLibrary';

const WIDE = { width: 1200, height: 900 };
const TALL = { width: 900, height: 1200 };

// Morning, noon and dusk on a walk through Seoul. The sky runs from top to horizon.
const SCENES = [
  { hour: 8, size: WIDE, sky: ['#7FB4DC', '#FCE9C8'], hue: 165, sunY: 0.4, at: [37.58, 126.98] },
  { hour: 13, size: TALL, sky: ['#3D8FD6', '#D9F0F7'], hue: 110, sunY: 0.28, at: [37.57, 126.99] },
  { hour: 18, size: WIDE, sky: ['#4A3C78', '#F7A26E'], hue: 275, sunY: 0.47, at: [37.55, 126.99] }
] as const;
const HILLS = 4;

const paintScene = (scene: (typeof SCENES)[number], day: number): Promise<Blob> =>
  paintJpeg(scene.size, 0.85, (context) => {
    const { width, height } = scene.size;
    const sky = context.createLinearGradient(0, 0, 0, height * 0.65);
    scene.sky.forEach((color, stop) => sky.addColorStop(stop, color));
    context.fillStyle = sky;
    context.fillRect(0, 0, width, height);

    context.fillStyle = '#FFF6DC';
    const sunX = 0.5 + 0.3 * Math.sin(day * 2 + scene.hour);
    context.arc(width * sunX, height * scene.sunY, 80, 0, 2 * Math.PI);
    context.fill();

    for (let hill = 0; hill < HILLS; hill++) {
      const phase = day * 1.7 + hill * 2.3 + scene.hour;
      const hue = scene.hue + 45 * Math.sin(day * 2.4);
      context.fillStyle = `hsl(${hue} 28% ${62 - hill * 14}%)`;
      context.beginPath();
      context.moveTo(0, height);
      for (let x = 0; x <= width; x += 10) {
        const wave = 50 * Math.sin(x / 210 + phase) + 18 * Math.sin(x / 83 + phase * 2);
        context.lineTo(x, height * (0.56 + hill * 0.1) + wave);
      }
      context.lineTo(width, height);
      context.fill();
    }

    context.fillStyle = '#FFFFFFB0';
    context.font = `32px ${BALL_FONT}, sans-serif`;
    context.textAlign = 'right';
    context.fillText(WORDING.photos.sample, width - 30, height - 24);
  });

const painted = new Map<string, Promise<string>>();

/** A few drawn pictures for any day, so that the browser preview can be tried without photos. */
export const getSamplePhotos = (date: string, zone: string): Promise<ILibraryPhoto[]> =>
  Promise.all(
    SCENES.map(async (scene) => {
      const { ordinal } = getCalendarDay(date);
      const key = `${ordinal} ${scene.hour}`;
      const uri = painted.get(key) ?? paintScene(scene, ordinal).then(URL.createObjectURL);
      painted.set(key, uri);
      return {
        uri: await uri,
        instant: getInstantAt(date, scene.hour, zone) + ((ordinal * scene.hour) % 60) * 60_000,
        place: getPlace(...scene.at),
        isSample: true
      };
    })
  );
