import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  viewChoice: '달력 보기 방식',
  views: { week: '주', month: '월' },
  previous: { week: '이전 주', month: '이전 달' },
  next: { week: '다음 주', month: '다음 달' },
  find: '다른 달이나 단어 찾기',
  today: '오늘',
  isToday: '오늘',
  weeks: '주간 기록',
  line: (numbers, bonus) => `${numbers.join(', ')}, 보너스 번호 ${bonus}`,
  written: (count) => `7일 중 ${count}일 작성`,
  unwritten: '일기가 없어요',
  noLine: '봉투 없음',
  envelopeDue: '봉투는 토요일 밤 9시에 도착해요',
  envelope: '봉투',
  envelopeStates: {
    open: '7일을 모두 쓰면 도착해요',
    complete: '토요일 밤 9시에 도착해요',
    incomplete: '못 쓴 날이 있어 봉투가 없어요',
    delivered: '도착했어요'
  },
  notChecked: '당첨 확인 전',
  nothingToCheck: '확인할 번호가 없어요',
  notStarted: '아직 오지 않은 주예요'
};
