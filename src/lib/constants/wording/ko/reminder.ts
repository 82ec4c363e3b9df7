import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  label: '밤 9시 알림',
  note: '일기를 쓰지 않은 날에만 알려 드려요',
  browserNote:
    '브라우저에서는 알림이 오지 않아요. 이 설정은 백업 파일을 휴대폰에서 가져오면 적용돼요.',
  browserEnable: '휴대폰에서 알림 받기',
  faults: {
    denied: 'Lucky Diary 알림이 꺼져 있어요. 기기 설정에서 허용하면 알림이 시작돼요.',
    failed: '알림을 예약하지 못했어요. 알림을 다시 켜 주세요.'
  },
  turnOff: '알림 받지 않기',
  channel: '일기 알림과 봉투 도착',
  notices: {
    reminder: {
      title: '오늘 일기를 아직 안 썼어요',
      body: '글과 사진을 남기고 오늘의 공을 받아 보세요.'
    },
    friday: {
      title: '오늘 일기는 자정까지만 쓸 수 있어요',
      body: '밀린 일기도 오늘까지예요. 모두 써야 이번 주 내 번호가 완성돼요.'
    },
    saturday: {
      title: '오늘 일기만 쓰면 봉투가 와요',
      body: '자정을 넘기면 봉투를 받을 수 없고, 당첨 확인도 할 수 없어요.'
    },
    saturdayWithoutLine: {
      title: '오늘 일기는 자정까지만 쓸 수 있어요',
      body: '아직 늦지 않았어요. 번호는 내일부터 새로 모아요.'
    },
    envelope: { title: '봉투가 도착했어요', body: '봉투를 열어 내 번호를 확인해 보세요.' }
  }
};
