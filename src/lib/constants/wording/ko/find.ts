import type { find as english } from '../en/find';

export const find: typeof english = {
  title: '찾기',
  field: '글, 사진 설명, 날짜로 일기 찾기',
  hint: '단어나 날짜로 찾기',
  clear: '검색어 지우기',
  searching: '찾는 중…',
  found: {
    asTyped: (count) => `일기 ${count}편`,
    withoutParticle: (count) => `조사를 빼고 찾은 일기 ${count}편`,
    unfinished: (count) => `비슷한 단어가 있는 일기 ${count}편`
  },
  foundMonths: (count) => `일기를 쓴 달 ${count}개`,
  nothingFound: '찾는 일기가 없어요',
  tryOtherWords: '검색어를 더 짧게 입력해 보세요.',
  inCaption: '사진 설명:',
  matchOf: (position, count) => `찾은 곳 ${position}/${count}`,
  nextMatch: '다음',
  yearsAgoOn: (years, day) => `${years}년 전 ${day}`,
  yearsAgo: (years) => `${years}년 전 오늘`,
  daysWritten: (count) => `일기 ${count}편`,
  emptyDiary: '일기를 쓰면 여기에서 찾을 수 있어요.'
};
