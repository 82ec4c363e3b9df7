import type { result as english } from '../en/result';

export const result: typeof english = {
  title: '당첨 확인',
  intro: '공식 발표된 당첨 번호를 입력해 주세요. 순서는 상관없어요.',
  drawNumber: '회차',
  winningNumbers: '당첨 번호',
  winningNumber: (position) => `당첨 번호 ${position}`,
  typingHint: '7은 07처럼 두 자리로 쓰면 다음 칸으로 넘어가요.',
  bonusNumber: '보너스 번호',
  save: '확인하고 저장',
  correct: '번호 수정',

  wrongDraw: (drawNo, day) => `이 주의 회차는 ${drawNo}회(${day} 추첨)예요.`,
  missingNumber: '당첨 번호 여섯 개를 모두 입력해 주세요.',
  missingBonus: '보너스 번호를 입력해 주세요.',
  notABall: '번호는 1부터 45까지 숫자로 입력해 주세요.',
  repeated: (ball) => `${ball}번이 겹쳐요. 일곱 번호는 모두 달라야 해요.`,

  whyNot: {
    open: '7일을 모두 쓰고 봉투가 오면 당첨을 확인할 수 있어요.',
    complete: '토요일 21:00에 봉투가 오면 당첨을 확인할 수 있어요.',
    incomplete: '일기가 빠진 날이 있어서 확인할 번호가 없는 주예요.'
  },
  withdrawn: '삭제한 일기가 있어서 이 주의 한 줄은 미완성이에요. 결과는 확인했을 때 그대로예요.',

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
  saturdayNote: '실제 복권은 번호가 여섯 개라서 토요일 공은 등수와 상관없어요.'
};
