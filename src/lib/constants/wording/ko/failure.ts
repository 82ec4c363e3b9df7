import type { failure as english } from '../en/failure';

export const failure: typeof english = {
  kinds: {
    denied: '접근 권한이 없어요. 앱 권한을 확인하고 다시 시도해 주세요.',
    fileGone: '필요한 파일을 찾을 수 없어요.',
    damagedDiary: '이 기기의 일기장 파일이 손상됐어요.',
    storage: '저장 공간에 접근하지 못했어요. 다시 시도해 주세요.',
    memory: '메모리가 부족해요. 다른 앱을 닫고 다시 시도해 주세요.'
  },
  unknown: '문제가 생겼어요. 다시 시도해 보고, 계속 안 되면 앱을 껐다 켜 주세요.',
  needsRoom: (megabytes) =>
    `저장 공간이 부족한 것 같아요. ${megabytes}MB를 비우고 다시 시도해 주세요. 이 앱이나 앱 데이터를 지우면 일기도 사라지니 그대로 두세요.`,

  damage: {
    note: '먼저 일기장 파일을 저장해 두세요. 데이터 복구를 맡기면 글을 되찾을 수도 있어요. 그다음 백업에서 복원하거나 새로 시작할 수 있어요.',
    save: { current: '일기장 파일 저장하기', setAside: '손상된 파일 저장하기' },
    saveFailed: '파일을 저장하지 못했어요',
    saved:
      '압축 파일이 잘 저장됐는지 확인해 주세요. 백업 파일이 아니어서 가져오기에는 쓸 수 없어요.',
    restore: '복원하거나 새로 시작하기',
    question: '손상된 일기장을 따로 보관할까요?',
    questionNote:
      '일기장 파일과 사진은 이 기기에 그대로 남고, 설정에서 언제든 저장할 수 있어요. 앱은 빈 일기장으로 열리고, 첫 화면에서 백업을 복원할 수 있어요.',
    setAside: '보관하고 계속하기'
  }
};
