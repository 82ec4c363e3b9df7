import type { damage as english } from '../en/damage';

export const damage: typeof english = {
  sentence: (subject, fault) => `일기장 일부가 손상됐어요. ${subject}${fault}.`,
  advice: '내보낸 원본이나 다른 백업 파일을 골라 주세요.',

  named: {
    entries: (day) => `${day} 일기`,
    photos: (time) => `${time} 사진`,
    drafts: (day) => `${day} 임시 저장 글`,
    removed: (day) => `따로 보관한 ${day} 글`,
    weeks: (day) => `${day}에 시작하는 주`,
    drawResults: (day) => `${day}에 시작하는 주의 결과`,
    purchases: (day) => `${day}에 시작하는 주의 구매 기록`
  },
  unnamed: {
    entries: '일기',
    photos: '사진',
    drafts: '임시 저장 글',
    removed: '따로 보관한 글',
    weeks: '주간 기록',
    drawResults: '결과',
    purchases: '구매 기록',
    settings: '설정',
    files: '사진 파일 목록',
    exportedAt: '내보낸 날짜',
    schemaVersion: '파일 버전'
  },

  // Each carries its own particle, and each fault begins with one that suits any subject.
  fields: {
    date: '날짜를',
    time: '시각을',
    writing: '글을',
    ball: '공 번호를',
    photo: '사진을',
    caption: '설명을',
    place: '위치를',
    numbers: '번호를',
    amount: '수량이나 금액을'
  },
  faults: {
    unreadable: '에 읽을 수 없는 부분이 있어요',
    unreadableField: (field) => `의 ${field} 읽을 수 없어요`,
    notSunday: '의 첫날이 일요일이 아니에요',
    tooLong: (limit) => `의 글이 ${limit.toLocaleString('en-US')}자를 넘어요`,
    blank: '에 글이 없어요',
    repeatedNumber: '에 같은 번호가 두 번 있어요',
    repeated: '의 내용이 두 번 들어 있어요',
    repeatedPhoto: '에 같은 사진이 두 번 있어요',
    repeatedBall: (ball) => `에 ${ball}번 공이 두 개 있어요`,
    wrongWeek: '의 주나 요일이 날짜와 맞지 않아요',
    covers: '의 표지 사진이 없거나 여러 장이에요',
    tooManyPhotos: (limit) => `의 사진이 ${limit}장을 넘어요`,
    orphanPhoto: '에 연결된 일기가 없어요',
    wrongFile: '에 다른 사진의 파일이 연결돼 있어요',
    orphanOfWeek: '에 연결된 주간 기록이 없어요',
    wrongLine: '의 번호가 그 주에 받은 공과 달라요'
  }
};
