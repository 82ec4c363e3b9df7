import type { dayMap as english } from '../en/dayMap';

export const dayMap: typeof english = {
  title: '하루 지도',
  empty: '이날은 위치 정보가 있는 사진이 없어요',
  places: '위치 정보가 있는 사진',
  photo: (position) => `사진 ${position}`,
  pin: (positions) => `사진 ${positions.join(', ')} 위치`,
  north: '북 ↑',
  distance: (metres) => (metres < 1000 ? `${metres}m` : `${metres / 1000}km`)
};
