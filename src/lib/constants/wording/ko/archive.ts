import type { archive as english } from '../en/archive';
import { damage } from './damage';

const count = (amount: number): string => amount.toLocaleString('en-US');

export const archive: typeof english = {
  onlyBackup:
    '일기는 이 기기에만 있어요. 자동으로 백업되지 않으니, 내보내서 다른 곳에 보관해 주세요. 휴대폰을 바꾸기 전에는 꼭 내보내 두세요.',
  exportLabel: '내보내기',
  exportNote: '일기와 사진을 파일 하나에 담아요',
  importLabel: '가져오기',
  importNote: '백업 파일로 일기장을 복원해요',
  restoreLabel: '백업 파일로 복원하기',
  done: '완료',

  neverExported: '아직 백업하지 않았어요',
  lastExport: (day) => `마지막 백업: ${day}`,
  lastDownload: (day) => `마지막 백업: ${day} (다운로드 시작)`,
  daysSince: (days) =>
    days === 0 ? '그 뒤로 쓰거나 고친 일기가 없어요' : `그 뒤로 쓰거나 고친 일기 ${count(days)}편`,
  daysAtRisk: (days) => `백업하지 않은 일기가 ${count(days)}편 있어요`,
  exportNow: '지금 내보내기',
  later: '나중에',

  activities: {
    opening: '파일을 여는 중',
    unpacking: '압축을 푸는 중',
    checking: '사진을 확인하는 중',
    replacing: '일기를 가져오는 중',
    reading: '일기를 읽는 중',
    copying: '사진을 담는 중',
    packing: '파일로 묶는 중',
    stopping: '멈추는 중'
  },
  keepOpen: '끝날 때까지 앱을 열어 두세요.',

  summary: (entries, latest) =>
    latest ? `일기 ${count(entries)}편, 마지막 일기는 ${latest}` : '일기 없음',
  list: (named, others) => `${named.join(', ')}${others > 0 ? ` 외 ${count(others)}건` : ''}`,
  missingPhotos: (amount, list) =>
    `사진 ${count(amount)}장은 파일이 없어서 빈칸으로 표시돼요: ${list}`,
  photoOfDay: (day, time) => `${day} ${time}`,

  readyTitle: '백업 파일이 준비됐어요',
  notSavedYet: '다른 곳에 보관해야 백업이 돼요.',
  destinations: { share: '공유 또는 저장…', folder: '폴더에 저장', download: '다운로드' },
  unconfirmed: '잘 보관됐는지 앱에서는 알 수 없어요. 보낸 곳에 도착했는지 확인해 주세요.',
  confirmArrival: '잘 도착했어요',
  delivered: {
    share: '마지막 백업으로 기록했어요.',
    folder: '고른 폴더에 저장했어요. 다른 기기나 클라우드에도 보관해 주세요.',
    download: '다운로드를 시작했어요. 끝까지 받았는지 확인해 주세요.'
  },
  pageDraft: '임시 저장',
  exportFailed: '내보내지 못했어요',
  incomplete: (needed) =>
    `파일을 끝까지 저장하지 못했어요. 여유 공간을 ${needed} 이상 확보하고 다시 시도해 주세요.`,

  restoreTitle: '일기장을 복원할까요?',
  restoreNote: '테마와 알림 설정도 함께 가져와요.',
  restore: '복원하기',
  confirmTitle: '이 기기에 일기장이 이미 있어요',
  inArchive: '백업 파일',
  onDevice: '이 기기',
  keepNote: '합치면 설정은 그대로 두고 이렇게 가져와요.',
  keep: '지금 일기장에 합치기',
  keeping: {
    added: '새로 추가',
    updated: '더 나중에 고친 내용으로 변경',
    setAside: '‘최근 삭제한 항목’에 따로 보관',
    logged: '결과나 구매 기록이 추가되는 주',
    lostLines: '백업 파일의 한 줄을 그대로 가져올 수 없는 주'
  },
  mended: (photos) => `빠져 있던 사진 ${count(photos)}장 복구`,
  nothingToAdd: '백업 파일의 내용은 모두 이 기기에 있어요.',
  confirmNote:
    '덮어쓰면 이 기기의 일기, 사진, 임시 저장 글, 결과, 설정이 모두 백업 파일 내용으로 바뀌고 ‘최근 삭제한 항목’도 비워져요. 되돌릴 수 없어요.',
  confirm: '덮어쓰기',
  importedTitle: '일기를 가져왔어요',
  importFailed: '가져오지 못했어요. 바뀐 것은 없어요',
  importCancelled: '가져오기를 취소했어요. 바뀐 것은 없어요.',

  causes: {
    notZip: '압축 파일이 아니에요. 이 앱에서 내보낸 백업 파일을 골라 주세요.',
    cutShort: '파일이 중간에 끊겼거나 손상됐어요. 다시 복사하거나 다운로드해 주세요.',
    notFetched: '파일을 끝까지 불러오지 못했어요. 이 기기에 다운로드한 뒤 골라 주세요.',
    otherApp: '이 앱의 백업 파일이 아니에요.',
    zipInside: (name) =>
      `안에 압축 파일(“${name}”)이 또 들어 있어요. 압축을 풀고 그 파일을 가져와 주세요.`,
    compression:
      '앱이 읽을 수 없는 방식으로 압축됐어요. 내보낸 원본을 고르거나, 압축을 푼 뒤 ‘압축 안 함’으로 다시 묶어 주세요.',
    severalDiaries: '일기장이 둘 이상 들어 있어요. 하나만 다시 압축해 주세요.',
    encrypted: '비밀번호가 걸린 파일이에요. 압축을 푼 뒤 비밀번호 없이 다시 압축해 주세요.',
    newerVersion: '더 새로운 버전의 앱에서 만든 파일이에요. 앱을 업데이트한 뒤 다시 가져와 주세요.',
    unsafeName: (name) => `안전하지 않은 파일 경로(“${name}”)가 들어 있어서 열지 않았어요.`,
    tooManyFiles: (limit) => `안에 든 파일이 한도인 ${count(limit)}개를 넘어요.`,
    recordsTooLarge: (limit) => `기록의 크기가 한도(${limit})를 넘어요.`,
    photoTooLarge: (photo, limit) => `${photo} 사진의 크기가 한도(${limit})를 넘어요.`,
    noSpace: (needed, lacking) =>
      `저장 공간이 부족해요. 모두 ${needed} 필요하니, ${lacking} 이상 더 비우고 다시 시도해 주세요.`,
    missingPhoto: (photo) => `${photo} 사진이 파일에서 빠져 있어요. ${damage.advice}`,
    damagedPhoto: (photo) =>
      `${photo} 사진이 손상됐어요. 파일을 다시 복사하거나 다운로드해 주세요.`,
    unreadableRecords: `기록이 중간에 끊겼거나 다른 형식으로 저장되어 읽을 수 없어요. ${damage.advice}`
  }
};
