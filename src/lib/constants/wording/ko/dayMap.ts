import type { dayMap as english } from '../en/dayMap';

export const dayMap: typeof english = {
  title: '그날의 지도',
  empty: '이날은 위치 정보가 있는 사진이 없어요',
  places: '위치 정보가 있는 사진',
  photo: (position) => `${position}번 사진`,
  pin: (positions) => `${positions.join(', ')}번 사진을 찍은 곳`,
  wholeDay: '전체 보기',
  north: '북 ↑',
  distance: (metres) => (metres < 1000 ? `${metres}m` : `${metres / 1000}km`)
};
