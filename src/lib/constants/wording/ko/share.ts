import type { share as english } from '../en/share';

export const share: typeof english = {
  dayTitle: '일기 공유',
  weekTitle: '한 주 기록 공유',
  noEntry: '이날은 일기가 없어서 카드를 만들 수 없어요.',
  notDelivered: '봉투가 오면 카드를 만들 수 있어요.',
  noLine: '일기를 쓰지 않은 날이 있어서 이 주는 카드를 만들 수 없어요.',
  styles: '카드 스타일',
  quotedDay: '문장을 가져올 요일',
  preview: (style) => `${style} 카드 미리 보기`,
  save: '이미지 저장',
  send: '공유',
  working: '이미지를 만들고 있어요…',
  outcomes: { saved: '앨범에 저장했어요', downloaded: '이미지를 다운로드했어요' },
  denied: '앨범에 저장할 권한이 없어요. 기기 설정에서 허용하거나 ‘공유’를 눌러 주세요.',
  captureFailed: (cause) => `이미지를 만들지 못했어요. ${cause}`,
  photosLate: '사진을 불러오는 데 너무 오래 걸렸어요. 다시 시도해 주세요.',

  lineNames: { receipt: '영수증', balls: '공', collage: '콜라주', quote: '한 문장' },
  storyNames: {
    photo: '사진',
    instant: '즉석사진',
    magazine: '잡지',
    lucky: '행운',
    film: '필름',
    postcard: '엽서',
    grid: '모자이크',
    ticket: '입장권',
    words: '글',
    booth: '네 컷',
    newspaper: '신문',
    record: '레코드',
    calendar: '일력',
    gallery: '전시',
    notebook: '공책',
    timeline: '타임라인'
  },

  print: {
    myLine: '번호로 남은 한 주',
    myWeek: '일주일의 기록',
    myQuote: '한 문장으로 남은 한 주',
    luckyNumber: '나의 행운 번호',
    capitals: (text) => text,
    number: (ball) => `${ball}번`,
    issue: (month) => `${month}호`,
    postcard: '우편엽서',
    greetings: (weekday) => `${weekday}에 보내는 안부`,
    admit: '1인 입장권',
    date: '날짜',
    day: '요일',
    seat: '좌석',
    masthead: (weekday) => `${weekday} 신문`,
    edition: '석간',
    sideA: 'A면',
    medium: '평범한 하루, 빛으로 기록'
  }
};
