import type { stats as english } from '../en/stats';

export const stats: typeof english = {
  empty: '당첨을 확인하면 통계를 볼 수 있어요',
  checked: (count) => `지금까지 ${count}회 확인`,
  spent: '구매 금액',
  won: '당첨금',
  net: '손익',
  bestMatch: '최다 일치',
  matchCount: (count) => `${count}개`,
  highestRank: '최고 등수',
  noRank: '아직 없음',
  chart: '주별 일치 개수',
  earlier: '이전 기간',
  later: '다음 기간',
  topNumbers: '자주 맞힌 번호',
  times: (count) => `×${count}`,
  timesMatched: (ball, count) => `${ball}번, ${count}회 일치`,
  noMatches: '아직 맞힌 번호가 없어요',
  winningWeeks: '당첨된 주',
  noWins: '아직 당첨된 주가 없어요',
  showAll: (count) => `${count}주 모두 보기`
};
