import type { purchase as english } from '../en/purchase';

export const purchase: typeof english = {
  title: '구매 기록',
  log: '구매 기록하기',
  logWinnings: '당첨금 기록하기',
  reviewWinnings: '당첨금 수정',
  edit: '구매 기록 수정',
  bought: '복권을 샀어요',
  tickets: '게임 수',
  spent: '구매 금액',
  won: '당첨금',
  fixedPrize: (rank, amount) => `${rank} 당첨금은 한 게임에 ${amount}이에요.`,
  fillIn: (amount) => `${amount} 입력`,
  afterDraw: '당첨금은 추첨이 끝난 뒤에 기록할 수 있어요.',
  notStarted: '아직 시작되지 않은 주라서 구매를 기록할 수 없어요.',

  money: (digits) => `${digits}원`,
  notLogged: '기록 없음',
  notBought: '구매 안 함',
  ticketCount: (count) => `${count}게임`,
  wonAmount: (amount) => `당첨금 ${amount}`,
  noWinningsLogged: '당첨금 기록 없음',

  eraseTitle: '기록을 지울까요?',
  eraseNote: (logged) => `‘구매 안 함’으로 저장하면 이 기록이 지워져요.\n${logged}`,
  keep: '그대로 두기',
  erase: '지우고 저장',

  howMany: '몇 게임 샀는지 입력해 주세요.',
  notTickets: '게임 수는 0부터 100까지 숫자로 입력해 주세요.',
  wonWithoutTickets: '당첨금이 있는데 게임 수가 0이에요. 몇 게임 샀는지 입력해 주세요.',
  spentWithoutTickets: '구매 금액이 있는데 게임 수가 0이에요. 몇 게임 샀는지 입력해 주세요.',
  notAnAmount: '금액은 5000이나 5,000처럼 숫자로 입력해 주세요.',
  negative: '금액은 0원 이상으로 입력해 주세요.',
  fraction: '소수점 없이 원 단위로 입력해 주세요.',
  tooLarge: (most) => `금액은 ${most}까지 입력할 수 있어요.`
};
