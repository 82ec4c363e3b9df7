import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  title: 'Lucky Diary',
  tagline: '하루를 쓰면 공 하나, 일주일이면 로또 6/45 한 줄.',
  week: {
    photo: '하루에 짧은 글과 그날 찍은 사진 한 장이면 돼요.',
    locks: '빠진 날은 금요일까지 채워요. 그 뒤엔 잠겨요.',
    envelope: '7일을 모두 쓰면 토요일 밤 9시에 봉투가 와요.'
  },
  disclaimer: {
    tickets: '이 앱은 복권을 팔거나 구매를 대행하지 않아요. 복권은 판매점에서 직접 사야 해요.',
    prediction: '번호는 당첨을 예측하거나 보장하지 않아요.',
    age: '만 19세 미만은 복권을 구매할 수 없어요.',
    help: '도박 때문에 힘들다면 도박문제 헬프라인(국번 없이 1336)에서 상담받을 수 있어요.'
  },
  accept: '확인했어요',
  reminderTitle: '밤 9시에 알려 드릴까요?',
  reminderNote: '일기를 쓰지 않은 날에만 하루 한 번 알려 드려요. 설정에서 언제든 바꿀 수 있어요.',
  reminderEnable: '알림 켜기',
  reminderSkip: '나중에',
  carryOn: '계속'
};
