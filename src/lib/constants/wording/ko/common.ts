import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Lucky Diary',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  save: '저장',
  loading: '불러오는 중',
  tryAgain: '다시 시도',
  goHome: '이번 주로 가기',
  openSettings: '설정 열기',
  ball: (ball) => `${ball}번 공`,
  draw: (drawNo) => `${drawNo}회`,
  missingPhoto: '사진 파일이 없어요',
  tabs: { ThisWeek: '이번 주', Calendar: '달력', Stats: '통계', Settings: '설정' },
  weekdays: ['일요일', '월요일', '화요일', '수요일', '목요일', '금요일', '토요일'],

  leaveTitle: '저장하지 않고 나갈까요?',
  leaveNote: '입력한 내용이 아직 저장되지 않았어요.',
  stay: '계속 입력하기',
  discard: '버리기',

  diskFull: '저장 공간이 부족해요. 공간을 확보하고 다시 시도해 주세요. 기록은 그대로예요.',
  crashTitle: '화면을 표시하지 못했어요',
  crashNote: '일기는 그대로 있어요.',
  cannotOpenTitle: '일기장을 열지 못했어요',
  cannotOpenNote: '일기장은 그대로 있어요.',
  newerDatabase: '더 새로운 버전의 앱에서 저장한 일기장이에요. 앱을 업데이트하면 열 수 있어요.',
  openElsewhere: '다른 탭에 일기장이 열려 있어요. 그 탭을 닫고 다시 시도해 주세요.'
};
