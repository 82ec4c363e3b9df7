import type { editor as english } from '../en/editor';

export const editor: typeof english = {
  status: {
    fresh: '새 일기',
    drafted: '임시 저장됨',
    editing: '수정 중 · 번호는 그대로예요',
    edited: '고친 내용 임시 저장됨',
    unsaved: '저장되지 않음',
    locked: '지금은 쓸 수 없어요'
  },
  body: '일기 내용',
  bodyHint: '어떤 하루였나요?',
  photosHint: '이날 찍은 사진을 한 장 이상 넣어 주세요.',
  photos: '사진',
  addPhotos: '사진 추가',
  hideKeyboard: '키보드 내리기',
  complete: '완료',
  coverGroup: '사진 목록, 표지 선택',
  cover: '표지',
  coverOf: (photo) => `표지: ${photo}`,
  photoName: (position, time) => `사진 ${position}, ${time}`,
  photoTitle: (position, count) => `사진 ${position} / ${count}`,
  view: (photo) => `크게 보기: ${photo}`,
  captionOf: (photo) => `사진 설명: ${photo}`,
  captionHint: '사진 설명 쓰기',
  remove: (photo) => `빼기: ${photo}`,
  removed: '사진을 뺐어요',
  undo: '되돌리기',

  noPhoto: {
    all: (day) => `${day}에 찍은 사진이 없어요. 사진이 없으면 이날 일기는 완료할 수 없어요.`,
    limited: (day) =>
      `접근을 허용한 사진 중에 ${day} 사진이 없어요. 사진이 없으면 이날 일기는 완료할 수 없어요.`,
    none: (day) => `${day}에 찍은 사진이 필요해요. 사진 접근을 허용해 주세요.`,
    samples: (day) =>
      `${day}에 찍은 사진이 필요한데 아직 없어요. 브라우저에서는 예시 그림을 대신 쓸 수 있어요.`
  },

  needsBoth: '먼저 글을 쓰고 사진을 넣어 주세요.',
  needsText: '먼저 짧게라도 글을 써 주세요.',
  needsPhoto: '먼저 사진을 한 장 이상 넣어 주세요.',
  tooLong: (limit, excess) =>
    `${limit}자까지 쓸 수 있는데 ${excess}자 넘었어요. 쓴 글은 그대로 있어요.`,
  bodyTooLong: (limit) => `먼저 글을 ${limit}자 이내로 줄여 주세요.`,
  captionTooLong: (position, limit) =>
    `먼저 ${position}번 사진의 설명을 ${limit}자 이내로 줄여 주세요.`,
  tooManyPhotos: (limit, excess) =>
    `사진은 하루 ${limit}장까지 넣을 수 있어요. ${excess}장을 빼 주세요.`,
  fileMissing: (position) => `${position}번 사진의 파일이 없어요. 사진을 빼고 다시 넣어 주세요.`,
  entryGone: '이날 일기는 삭제됐어요. 쓰던 글은 임시 저장해 두었어요.',

  locksSoon: '이 일기는 오늘 자정까지만 쓸 수 있어요.',
  lockedDraft: '임시 저장한 글은 버리기 전까지 여기서 읽고 복사할 수 있어요.',
  copy: '복사',
  copied: '복사했어요',
  notCopied: '복사하지 못했어요.',

  move: {
    action: '글을 다른 날로 옮기기',
    question: '어느 날로 옮길까요?',
    photosStay: '사진은 찍은 날의 일기에만 넣을 수 있어서 옮기지 않아요.',
    today: (day) => `${day} (오늘)`,
    hasDraft: '임시 저장한 내용에 이어 붙여요',
    filled: (day) => `${day} 일기는 이미 썼어요.`
  },
  discardDraft: {
    action: '버리기',
    question: '쓰던 일기를 버릴까요?',
    note: '설정의 ‘최근 삭제한 항목’에 30일 동안 보관돼요.'
  },
  discardEdit: {
    action: '고친 내용 버리기',
    question: '고친 내용을 버릴까요?',
    note: '일기는 마지막으로 저장한 그대로 남아요. 고친 내용은 설정의 ‘최근 삭제한 항목’에 30일 동안 보관돼요.'
  },
  leaveUnsaved: {
    action: '그래도 나가기',
    question: '임시 저장하지 못했어요',
    note: '지금 나가면 방금 쓴 내용이 사라질 수 있어요. 글을 복사해 두거나 다시 시도해 주세요.'
  },
  keep: '그대로 두기',

  arrival: {
    ballOf: (day) => `${day} 공`,
    count: (count) => `공 ${count}개`,
    noLine: '이번 주 봉투는 없지만 공은 남아요.\n일요일부터 새로 모아요.',
    sixth: '여섯 번째 공',
    sixNumbers: '번호 6개가 다 모였어요.\n토요일 일기까지 쓰면 봉투가 와요.',
    seeNumbers: '이번 주 내 번호 보기',
    seventh: '일곱 번째 공',
    envelopeToday: '일주일을 다 채웠어요.\n봉투는 오늘 밤 9시에 와요.',
    envelopeComing: '일주일을 다 채웠어요.\n봉투는 토요일 밤 9시에 와요.',
    envelopeHere: '일주일을 다 채웠어요.\n봉투가 도착했어요.',
    openEnvelope: '봉투 열기',
    tapToContinue: '화면을 누르면 넘어가요'
  }
};
