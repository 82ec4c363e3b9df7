import type { deletion as english } from '../en/deletion';

export const deletion: typeof english = {
  title: (day) => `${day} 일기를 삭제할까요?`,
  loses: (photos, ball) =>
    `글과 사진 ${photos}장, ${ball}번 공이 사라져요. 이날이 빠지면 그 주의 한 줄은 완성되지 않아요.`,
  canRefill: '이날은 다시 쓸 수 있고, 그때는 새 공을 받아요.',
  cannotRefill: '이미 잠긴 날이라 다시 쓸 수 없어요.',
  undoNote: '삭제한 뒤 잠깐은 되돌릴 수 있고, 그 뒤에는 완전히 사라져요.',
  editInstead: '삭제 대신 수정하면 공은 그대로 남아요.',
  confirm: '삭제',
  keep: '그대로 두기',

  deleted: (day) => `${day} 일기를 삭제했어요`,
  undo: '되돌리기',
  undoLabel: (day) => `${day} 일기 삭제 되돌리기`,
  dismissLabel: (day) => `닫고 ${day} 일기 완전히 삭제하기`,
  restored: {
    entry: (day) => `${day} 일기를 되살렸어요.`,
    otherWriting: (day) => `${day} 일기를 새로 써서, 삭제한 글은 임시 저장으로 되살렸어요.`,
    ballTaken: (day) => `다른 날이 같은 공을 받아서, ${day} 일기는 임시 저장으로 되살렸어요.`
  }
};
