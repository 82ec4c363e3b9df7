import type { week as english } from '../en/week';

export const week: typeof english = {
  title: '이번 주',
  line: {
    label: (days) => (days.length > 0 ? `모은 공: ${days.join(', ')}` : '아직 모은 공이 없어요'),
    openNumbers: (numbers) => `내 번호: ${numbers}`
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
    earlierDays: (count) => `지난 ${count}일 치`,
    missedDays: (count) => `밀린 ${count}일 치`,
    countAndToday: (count) => `${count}와 오늘`,
    andToday: (days) => `${days.join(', ')}과 오늘`,

    yesterday: (weekday) => `${weekday} 일기를 아직 안 썼어요`,
    yesterdayNote: '자정이 지났어요. 어제 일기부터 써 볼까요?',
    locking: (days) => `${days} 일기는 자정까지만 쓸 수 있어요`,
    lockingNote: (time) => `${time} 남음 · 다 써야 번호 6개가 완성돼요`,
    sales: (when) => `${when}에 판매가 마감돼요`,
    saturdayNeeded: '토요일까지 써야 봉투를 받고 당첨도 확인할 수 있어요',
    saturdayToday: '오늘 일기를 자정까지 써야 봉투를 받고 당첨도 확인할 수 있어요',
    saturday: '오늘 일기는 자정까지만 쓸 수 있어요',
    saturdayNote: (time) => `${time} 남음 · 써야 봉투를 받고 당첨도 확인할 수 있어요`,
    countdown: (time) => `봉투 도착까지 ${time}`,
    nextCountdown: (time) => `다음 봉투까지 ${time}`,
    writeToday: '오늘 일기를 쓰고 공을 받아 보세요',
    owed: (days) => `${days} 일기는 금요일까지 쓸 수 있어요`,
    invitation: '이번 주 지난 날짜의 일기도 금요일까지 쓸 수 있어요',
    allWritten: '7일을 모두 썼어요',
    noLine: {
      label: '이번 주는 번호를 다 모으지 못했어요',
      why: '쓰지 않은 날이 있어요.',
      next: '내일부터 새로 모아요.'
    },
    firstLine: {
      label: '번호는 내일부터 모아요',
      why: '한 주는 일요일에 시작해요.',
      next: '하루에 하나씩 모으면 돼요.'
    },
    arrived: '봉투가 도착했어요',
    lastArrived: '지난주 봉투가 도착했어요',
    arrivedNote: '지금 열어 보세요',
    awaitingDraw: (when) => `${when}쯤 추첨해요`,
    awaitingDrawNote: '추첨이 끝나면 당첨을 확인할 수 있어요',
    unchecked: '당첨을 확인해 보세요',
    lastUnchecked: '지난주 당첨을 확인해 보세요',
    uncheckedNote: (draw) => `${draw} 당첨 번호를 입력하면 돼요`,
    lastResult: (outcome) => `지난주 결과: ${outcome}`
  },
  lastWeek: {
    envelope: '지난주 봉투',
    sealed: '아직 열어 보지 않았어요',
    numbers: '지난주 내 번호',
    draft: (weekday) => `쓰다 만 지난주 ${weekday} 일기`,
    draftNote: '쓸 수 있는 기간은 지났지만 내용은 남아 있어요'
  },
  noRank: '토요일 일기가 없어 등수 확인이 안 돼요',
  drafts: (count) => `임시 저장 ${count}개`,
  draft: '임시 저장',
  unsavedEdit: '수정 중',
  slot: {
    empty: '오늘 일기 쓰기',
    backfillable: '금요일까지 쓸 수 있어요',
    lastChance: '오늘까지만 쓸 수 있어요',
    bonus: '보너스 공',
    closed: '쓰지 않은 날',
    beforeDiary: '일기를 시작하기 전'
  },
  slotState: {
    empty: '비어 있음',
    backfillable: '아직 쓸 수 있음',
    future: '아직 쓸 수 없음',
    closed: '쓸 수 있는 기간이 지남'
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
