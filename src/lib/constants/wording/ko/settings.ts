import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  theme: '테마',
  themes: {
    retail: '크라프트지',
    night: '밤의 서재',
    grid: '모눈 노트'
  },
  sample: '가',
  iconNotes: {
    now: '테마를 바꾸면 앱 아이콘도 바뀌어요.',
    onLeaving: '앱 아이콘은 앱에서 나가면 테마에 맞춰 바뀌어요.',
    tabOnly: '브라우저에서는 앱 아이콘 대신 탭 아이콘이 바뀌어요.'
  },
  iconFailed: '앱 아이콘을 바꾸지 못했어요. 테마는 저장했어요.',
  reminder: '알림',
  backup: '백업',
  disclaimer: '유의 사항'
};
