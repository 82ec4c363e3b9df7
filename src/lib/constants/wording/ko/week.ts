import type { week as english } from '../en/week';

export const week: typeof english = {
  title: '이번 주',
  line: {
    label: (days) => (days.length > 0 ? `한 주의 공: ${days.join(', ')}` : '아직 공이 없어요'),
    openNumbers: (numbers) => `여섯 번호: ${numbers}`
  },
  toGo: (count) => `${count}개만 더 모으면 번호 6개가 완성돼요`,
  status: {
    days: (count) => `${count}일`,
    hours: (count) => `${count}시간`,
    minutes: (count) => `${count}분`,
    left: (time) => `${time} 남음`,
    today: '오늘',
    tomorrow: '내일',
    at: (day, time) => `${day} ${time}`,
    earlierDays: (count) => `빠진 ${count}일분`,
    // A weekday and a count of days both end in a consonant, so the particle is always 과.
    andToday: (days) => `${days.join(', ')}과 오늘`,

    yesterday: (weekday) => `${weekday} 일기가 아직 비어 있어요`,
    yesterdayNote: '자정이 지났어요. 눌러서 어제 일기를 써요.',
    locking: (days) => `${days} 일기가 자정에 잠겨요`,
    lockingNote: (time) => `${time} 남음 · 다 써야 한 줄이 돼요`,
    sales: (when) => `${when}에 판매가 마감돼요`,
    saturdayNeeded: '토요일에도 써야 봉투를 받고 당첨을 확인해요',
    saturdayToday: '오늘 일기를 자정까지 써야 봉투를 받고 당첨도 확인해요',
    saturday: '오늘 일기를 자정까지 써 주세요',
    saturdayNote: (time) => `${time} 남음 · 봉투와 당첨 확인에 필요해요`,
    countdown: (time) => `봉투 도착까지 ${time}`,
    nextCountdown: (time) => `다음 봉투까지 ${time}`,
    writeToday: '오늘 일기를 쓰고 공을 받아 보세요',
    owed: (days) => `${days} 일기는 금요일까지 쓸 수 있어요`,
    written: (count) => `7일 중 ${count}일을 썼어요`,
    noLine: {
      label: '한 줄을 못 채운 주예요',
      note: '빠진 날이 있어요. 내일 새 줄이 시작돼요.',
      todayOpen: '빠진 날이 있어요. 오늘 일기는 쓸 수 있어요.'
    },
    firstLine: {
      label: '첫 줄은 내일 시작돼요',
      note: '한 줄은 일요일부터 토요일까지 채워요.',
      todayOpen: '한 줄은 일요일부터 채워요. 오늘 일기는 쓸 수 있어요.'
    },
    arrived: '봉투가 도착했어요',
    lastArrived: '지난주 봉투가 도착했어요',
    arrivedNote: '눌러서 열어 보세요',
    awaitingDraw: (when) => `${when}쯤 추첨해요`,
    awaitingDrawNote: '추첨이 끝나면 당첨을 확인할 수 있어요',
    unchecked: '당첨을 확인해 보세요',
    lastUnchecked: '지난주 당첨을 확인해 보세요',
    uncheckedNote: (draw) => `${draw} 당첨 번호를 입력하면 돼요`,
    lastResult: (outcome) => `지난주 결과: ${outcome}`
  },
  lastEnvelope: '지난주 봉투',
  draft: '임시 저장',
  unsavedEdit: '수정 중',
  slot: {
    empty: '오늘 일기 쓰기',
    backfillable: '금요일까지 쓸 수 있어요',
    lastChance: '오늘까지 쓸 수 있어요',
    bonus: '보너스 공',
    closed: '쓰지 않은 날',
    beforeDiary: '일기를 시작하기 전'
  },
  slotState: {
    empty: '비어 있음',
    backfillable: '아직 쓸 수 있음',
    future: '잠김',
    closed: '잠김'
  },
  whyLocked: {
    future: (day) => `${day} 일기는 그날이 되면 쓸 수 있어요.`,
    beforeDiary: (day) => `${day} 일기는 쓸 수 없어요. 일기를 시작하기 전이에요.`,
    saturday: (day) =>
      `${day} 일기는 쓸 수 있는 기간이 지났어요. 한 주의 마지막 날은 그날 자정까지만 쓸 수 있어요.`,
    closed: (day) =>
      `${day} 일기는 쓸 수 있는 기간이 지났어요. 밀린 일기는 그 주 금요일까지만 쓸 수 있어요.`
  }
};
