import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: '사진',
  add: (count) => (count > 0 ? `${count}장 추가` : '추가'),
  browse: '앨범에서 고르기',
  take: '사진 찍기',
  sample: '예시',
  added: '추가됨',
  addedAlready: (photo) => `${photo}, 이미 추가됨`,
  photoAt: (time) => `${time}에 찍은 사진`,
  sampleAt: (time) => `예시 그림, ${time}`,
  none: '이날 찍은 사진이 없어요.',
  noneShared: '접근을 허용한 사진 중에는 이날 찍은 사진이 없어요.',
  limited: '접근을 허용한 사진만 보여요.',
  shareMore: '사진 더 선택하기',
  denied:
    '일기에는 그날 찍은 사진이 필요해요. 기기 설정에서 사진 접근을 허용해 주세요. 쓰던 글은 그대로 있어요.',
  cameraDenied: '카메라를 쓸 수 없어요. 기기 설정에서 카메라 접근을 허용해 주세요.',
  noCamera: '카메라를 열지 못했어요.',
  shotNotSaved: '사진을 앨범에 저장하지 못했어요. 이 일기에는 넣을 수 있어요.',

  otherDay: (name, taken, wanted) =>
    `${name}: ${taken} 사진이에요. ${wanted} 사진만 넣을 수 있어요.`,
  undated: (name) => `${name}: 찍은 날짜를 알 수 없어요. 저장한 날의 사진 목록에서 골라 주세요.`,
  notPicture: (name) => `${name}: 사진으로 열 수 없는 파일이에요.`,
  noHeic: (name) => `${name}: 이 브라우저는 HEIC 사진을 열지 못해요. JPEG로 바꿔서 넣어 주세요.`,
  twice: (name) => `${name}: 이미 넣은 사진이에요.`,
  moreRefused: (count) => `그 밖에 ${count}장도 넣지 못했어요.`,
  unnamed: '고른 사진',
  cannotLoad:
    '사진을 불러오지 못했어요. 파일이 손상됐을 수 있어요. 클라우드에 있는 사진이라면 인터넷 연결을 확인해 주세요.',

  cropTitle: '자르기',
  progress: (position, count) => `${position} / ${count}`,
  next: '다음',
  done: '넣기',
  previous: '이전 사진',
  backToSheet: '사진 다시 고르기',
  keepWhole: '자르지 않기',
  addAll: (count) => `${count}장 한 번에 넣기`,
  addRest: (count) => `남은 ${count}장 한 번에 넣기`,
  leaveOut: '이 사진 빼기',
  shape: '비율',
  original: '원본',
  cropArea: '자를 사진. 끌어서 옮기거나 두 손가락으로 확대할 수 있어요.',
  zoomIn: '확대',
  zoomOut: '축소'
};
