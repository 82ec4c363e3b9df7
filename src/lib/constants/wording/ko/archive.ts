import type { archive as english } from '../en/archive';

const count = (amount: number): string => amount.toLocaleString('en-US');

const CHOOSE_AGAIN = '내보낸 원본이나 다른 백업 파일을 골라 주세요.';

export const archive: typeof english = {
  onlyBackup:
    '일기는 이 기기에만 있어요. 자동으로 백업되지 않으니, 내보내서 다른 곳에 보관해 주세요. 휴대폰을 바꾸기 전에는 꼭 내보내 두세요.',
  exportLabel: '내보내기',
  exportNote: '모든 일기와 사진을 압축 파일 하나에 담아요',
  importLabel: '가져오기',
  importNote: '백업 파일로 일기장을 복원해요',
  restoreLabel: '백업 파일로 복원하기',
  done: '완료',

  neverExported: '아직 백업하지 않았어요',
  lastExport: (day) => `마지막 내보내기: ${day}`,
  lastDownload: (day) => `마지막 내보내기: ${day} 다운로드 시작`,
  daysSince: (days) =>
    days === 0 ? '그 뒤로 쓰거나 고친 일기가 없어요' : `그 뒤로 쓰거나 고친 일기 ${count(days)}편`,
  daysAtRisk: (days) => `백업하지 않은 일기가 ${count(days)}편 있어요`,
  exportNow: '지금 내보내기',
  later: '나중에',

  stages: {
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
    latest ? `일기 ${count(entries)}편, 마지막은 ${latest}` : '일기 없음',
  list: (named, others) => `${named.join(', ')}${others > 0 ? ` 외 ${count(others)}건` : ''}`,
  missingPhotos: (amount, list) =>
    `사진 ${count(amount)}장은 파일이 없어서 빈자리로 복원돼요: ${list}`,
  photoOfDay: (day, time) => `${day} ${time}`,

  readyTitle: '백업 파일이 준비됐어요',
  notSavedYet: '다른 곳에 보관해야 백업이 돼요.',
  destinations: { share: '공유 또는 저장…', folder: '폴더에 저장', download: '다운로드' },
  unconfirmed: '잘 보관됐는지 앱에서는 알 수 없어요. 보낸 곳에 도착했는지 확인해 주세요.',
  confirmArrival: '잘 도착했어요',
  delivered: {
    share: '마지막 내보내기로 기록했어요.',
    folder: '고른 폴더에 저장했어요. 이 기기 밖에도 하나 보관해 주세요.',
    download: '다운로드를 시작했어요. 끝까지 받았는지 확인해 주세요.'
  },
  exportFailed: '내보내지 못했어요',
  incomplete: '파일을 끝까지 저장하지 못했어요. 저장 공간을 확보하고 다시 시도해 주세요.',

  restoreTitle: '일기장을 복원할까요?',
  restoreNote: '테마와 알림 설정도 함께 가져와요.',
  restore: '복원하기',
  confirmTitle: '일기장을 덮어쓸까요?',
  inArchive: '백업 파일',
  onDevice: '이 기기',
  confirmNote:
    '덮어쓰면 이 기기의 일기, 사진, 임시 저장, 결과, 설정이 모두 백업 파일 내용으로 바뀌어요. 되돌릴 수 없어요.',
  confirm: '덮어쓰기',
  keepTitle: (days) => `백업에 없는 일기 ${count(days)}편을 남길까요?`,
  keep: () => '이 일기를 남기고 가져오기',
  keptAs: {
    entry: '공까지 그대로 남아요',
    ballTaken: '백업 파일의 같은 주와 공이 겹쳐서 임시 저장으로 남아요',
    otherWriting: '백업 파일의 그날 일기와 달라서 임시 저장으로 남아요',
    draft: '쓰던 글이 임시 저장으로 남아요'
  },
  kept: (days) => `이 기기에 있던 일기 ${count(days)}편을 남겼어요.`,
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
    newerVersion: '더 높은 버전에서 만든 파일이에요. 앱을 업데이트한 뒤 다시 가져와 주세요.',
    unsafeName: (name) => `압축 파일 밖을 가리키는 이름(“${name}”)이 있어서 열지 않았어요.`,
    tooManyFiles: (limit) => `안에 든 파일이 한도인 ${count(limit)}개를 넘어요.`,
    recordsTooLarge: (limit) => `기록의 크기가 한도(${limit})를 넘어요.`,
    photoTooLarge: (photo, limit) => `${photo} 사진의 크기가 한도(${limit})를 넘어요.`,
    noSpace: (needed, free) => `저장 공간이 부족해요. ${needed} 필요한데 ${free} 남아 있어요.`,
    missingPhoto: (photo) => `${photo} 사진이 파일에서 빠져 있어요. ${CHOOSE_AGAIN}`,
    damagedPhoto: (photo) =>
      `${photo} 사진이 손상됐어요. 파일을 다시 복사하거나 다운로드해 주세요.`,
    unreadableRecords: `기록이 중간에 끊겼거나 다른 형식으로 저장되어 읽을 수 없어요. ${CHOOSE_AGAIN}`,
    brokenRecord: (record, fault) => `손상된 기록이 있어요. ${record}: ${fault}.`
  }
};
