import { DAYS_KEPT } from '../../removal';
import type { deletion as english } from '../en/deletion';

export const deletion: typeof english = {
  title: (day) => `${day} 일기를 삭제할까요?`,
  loses: (photos, ball) =>
    `글과 사진 ${photos}장, ${ball}번 공이 일기장에서 빠져요. 이날이 없으면 그 주의 한 줄은 완성되지 않아요.`,
  canRefill: '이날 일기는 다시 쓸 수 있고, 그때는 새 공을 받아요.',
  cannotRefill: '쓸 수 있는 기간이 지나서 새로 쓸 수는 없어요.',
  stays: `${DAYS_KEPT}일 동안은 설정의 ‘최근 삭제한 항목’에서 되살릴 수 있어요.`,
  editInstead: '삭제 대신 수정하면 공은 그대로 남아요.',
  confirm: '삭제',
  keep: '그대로 두기',

  deleted: (day) => `${day} 일기를 삭제했어요`,
  undo: '되돌리기',
  undoLabel: (day) => `${day} 일기 삭제 되돌리기`,
  restored: {
    entry: (day) => `${day} 일기를 되살렸어요.`,
    otherwise: (day) => `날짜나 공이 다른 일기와 겹쳐서, ${day}의 임시 저장 글로 되살렸어요.`
  }
};
