import type { result as english } from '../en/result';

export const result: typeof english = {
  title: '당첨 확인',
  intro:
    '발표된 당첨 번호를 순서에 상관없이 입력해 주세요. 문자나 기사를 복사해 아무 칸에나 붙여 넣어도 돼요.',
  drawNumber: '회차',
  winningNumbers: '당첨 번호',
  winningNumber: (position) => `당첨 번호 ${position}`,
  typingHint: '7은 07처럼 두 자리로 쓰면 다음 칸으로 넘어가요.',
  bonusNumber: '보너스 번호',
  returnKey: { next: '다음', done: '완료' },
  save: '확인하고 저장',
  correct: '번호 수정',

  wrongDraw: (drawNo, day) => `확인할 회차는 ${drawNo}회(${day} 추첨)예요.`,
  otherDraw: (drawNo) => `붙여 넣은 글은 ${drawNo}회 번호라서 입력하지 않았어요.`,
  unclearText:
    '붙여 넣은 글에서 어느 것이 당첨 번호인지 알 수 없어 입력하지 않았어요. 번호 6개와 보너스 번호만 복사해 주세요.',
  missingNumber: '당첨 번호 6개를 모두 입력해 주세요.',
  missingBonus: '보너스 번호를 입력해 주세요.',
  notABall: '번호는 1부터 45까지 숫자로 입력해 주세요.',
  repeated: (ball) => `${ball}번이 겹쳐요. 번호 7개는 모두 달라야 해요.`,

  whyNot: {
    open: '일기 7일 치를 다 쓰고 봉투가 오면 당첨 여부를 확인할 수 있어요.',
    complete: '토요일 밤 9시에 봉투가 오면 당첨 여부를 확인할 수 있어요.',
    incomplete: '일기를 못 쓴 날이 있는 주라서 당첨 여부를 확인할 수 없어요.'
  },
  withdrawn: '삭제한 일기가 있어서 공이 빠진 주예요. 결과는 확인했을 때 그대로예요.',

  rank: (rank) => (rank === null ? '낙첨' : `${rank}등`),
  matches: (count) => `${count}개 일치`,
  andBonus: (matches) => `${matches} + 보너스`,
  fixedPrize: (amount) => `한 게임에 ${amount}`,
  yourLine: '내 번호',
  winningLine: '당첨 번호',
  deletedDay: '삭제됨',
  matched: '일치',
  matchedDays: '번호를 맞힌 날',
  winningBonus: '보너스 번호',
  bonusCounts: (ball) => `${ball}번이 보너스 번호예요. 5개 일치에 보너스까지 맞아 2등이에요.`,
  bonusIdle: (ball) => `${ball}번은 보너스 번호예요. 5개가 일치할 때만 등수에 반영돼요.`,
  otherWinnings:
    '기록한 당첨금이 이 결과와 맞지 않아요. 다른 게임의 당첨금이 아니라면 고쳐 주세요.',
  saturdayNote: '실제 복권은 번호가 6개라서 토요일 공은 등수와 상관없어요.'
};
