import type { find as english } from '../en/find';

export const find: typeof english = {
  title: '찾기',
  field: '글과 사진 설명에서 찾기',
  hint: '일기에서 찾기',
  clear: '검색어 지우기',
  searching: '찾는 중…',
  found: (count) => `일기 ${count}편`,
  foundOver: (count) => `일기 ${count}편 이상`,
  similar: (found) => `비슷한 단어가 있는 ${found}`,
  nothingFound: '찾는 일기가 없어요',
  tryOtherWords: '단어를 줄이거나 일부만 입력해 보세요.',
  inCaption: '사진 설명:',
  yearsAgo: (years) => `${years}년 전 오늘`,
  daysWritten: (count) => `일기 ${count}편`,
  emptyDiary: '일기를 쓰면 여기에서 찾을 수 있어요.'
};
