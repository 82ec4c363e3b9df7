import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  title: 'Lucky Diary',
  tagline: '일기 하나에 공 하나, 일주일이면 로또 6/45 한 줄.',
  week: {
    photo: '하루에 짧은 글과 그날 찍은 사진 한 장이면 돼요.',
    locks: '밀린 일기는 그 주 금요일까지만 쓸 수 있어요.',
    envelope: '7일을 모두 쓰면 토요일 밤 9시에 봉투가 와요.'
  },
  disclaimer: {
    tickets: '이 앱은 복권을 팔거나 구매를 대행하지 않아요. 복권은 판매점에서 직접 사야 해요.',
    prediction: '이 앱의 번호는 당첨을 예측하거나 보장하지 않아요.',
    age: '만 19세 미만은 복권을 구매할 수 없어요.',
    help: '도박 때문에 힘들다면 도박문제 헬프라인(국번 없이 1336)에서 상담받을 수 있어요.'
  },
  leftBehind: (days) =>
    `일기 ${days.toLocaleString('en-US')}일 치가 예전 아이폰에서 넘어오지 않았어요. 예전 아이폰을 아직 초기화하지 마세요.`,
  howToBring:
    '예전 아이폰에서 Lucky Diary를 열고, 설정에서 내보내기를 눌러 파일을 이 아이폰으로 보내 주세요. 그 파일을 여기서 복원하면 돼요.',
  setAside: '손상된 일기장은 따로 보관했어요.',
  howToGoOn: '백업에서 복원하거나 빈 일기장으로 시작할 수 있어요.',
  daysHere: (days) => `이 기기에 일기 ${days.toLocaleString('en-US')}일 치가 있어요.`,
  accept: '확인했어요',
  reminderTitle: '밤 9시에 알려 드릴까요?',
  reminderNote: '일기를 쓰지 않은 날에만 하루 한 번 알려 드려요. 설정에서 언제든 바꿀 수 있어요.',
  reminderEnable: '알림 켜기',
  reminderSkip: '나중에',
  carryOn: '계속'
};
