import type { envelope as english } from '../en/envelope';

export const envelope: typeof english = {
  title: '봉투',
  open: '봉투 열기',
  tapToOpen: '눌러서 열어 보세요',
  notYet: '7일을 모두 쓰면 토요일 21:00부터 봉투를 받을 수 있어요.',
  noLine: '일기가 빠진 날이 있어서 한 줄이 완성되지 않은 주예요.',
  checkResult: '당첨 확인',
  seeResult: '결과 보기',
  share: '공유',
  brand: 'LUCKY DIARY',
  weekday: (name) => name,
  bonus: '보너스 · 토',
  salesOpen: (when) => `${when}에 판매가 마감돼요.`,
  salesClosed:
    '이 회차는 판매가 마감됐어요. 지금 사는 복권은 다른 회차라서 이 주의 당첨 결과와 상관없어요.',
  smallPrint: '복권이 아니며 당첨을 예측하지 않아요.\n만 19세 미만은 복권을 살 수 없어요.',

  numbers: {
    title: '여섯 번호',
    slip: (numbers) => `로또 용지, ${numbers}에 표시`,
    notYet: '일요일부터 금요일까지 모두 쓰면 여섯 번호가 나와요.',
    none: '일요일부터 금요일 사이에 빠진 날이 있어서 여섯 번호가 없어요.',
    saturday: {
      open: '토요일 일기까지 써야 봉투가 오고, 당첨 확인도 할 수 있어요.',
      incomplete: '토요일 일기가 없어서 봉투가 오지 않고, 당첨 확인도 할 수 없어요.',
      complete: '7일을 모두 썼어요. 봉투는 토요일 21:00에 와요.',
      delivered: '7일을 모두 썼고, 봉투도 도착했어요.'
    }
  }
};
