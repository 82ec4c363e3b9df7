import type { envelope as english } from '../en/envelope';

export const envelope: typeof english = {
  title: '봉투',
  open: '봉투 열기',
  tapToOpen: '봉투를 누르면 열려요',
  notYet: '7일을 모두 쓰면 토요일 밤 9시부터 봉투를 받을 수 있어요.',
  noLine: '일기를 쓰지 않은 날이 있어서 이 주는 봉투가 없어요.',
  checkResult: '당첨 확인',
  seeResult: '결과 보기',
  share: '공유',
  brand: 'LUCKY DIARY',
  weekday: (name) => name,
  bonus: '보너스 · 토',
  salesOpen: (when) => `${when}에 판매가 마감돼요.`,
  salesClosed:
    '이 회차는 판매가 마감됐어요. 지금 사는 복권은 다른 회차라서 여기서 당첨을 확인할 수 없어요.',
  smallPrint:
    '실제 복권이 아니며, 당첨을 예측하거나 보장하지 않아요.\n만 19세 미만은 복권을 살 수 없어요.',

  numbers: {
    title: '내 번호',
    slip: (numbers) => `${numbers}번을 칠한 로또 용지`,
    notYet: '일요일부터 금요일까지 모두 쓰면 번호 6개가 완성돼요.',
    none: '일요일부터 금요일 사이에 쓰지 않은 날이 있어서 번호 6개를 다 모으지 못했어요.',
    saturday: {
      open: '토요일 일기까지 써야 봉투가 오고, 당첨 확인도 할 수 있어요.',
      incomplete:
        '토요일 일기가 없어서 앱에서는 등수를 확인할 수 없어요. 이 번호로 복권을 샀다면 공식 당첨 번호와 직접 맞춰 보세요.',
      complete: '7일을 모두 썼어요. 봉투는 토요일 밤 9시에 와요.',
      delivered: '7일을 모두 썼고, 봉투도 도착했어요.'
    }
  }
};
