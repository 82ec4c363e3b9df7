import { DAYS_KEPT } from '../../removal';
import type { removed as english } from '../en/removed';

export const removed: typeof english = {
  title: '최근 삭제한 항목',
  note: '지운 글을 되살릴 수 있어요',
  rule: `직접 지운 글은 최대 ${DAYS_KEPT}일 동안, 백업 파일을 가져오면서 따로 둔 글은 영구 삭제할 때까지 보관해요.`,
  empty: '최근 삭제한 항목이 없어요.',
  gone: '이미 되살렸거나 영구 삭제된 항목이에요.',
  textRemoved: '글을 지웠어요',

  reasons: {
    deleted: '삭제한 일기',
    discarded: '삭제한 임시 저장 글',
    wiped: '쓰다 지운 글',
    unplaced: '가져오면서 따로 둔 글',
    replaced: '가져오기 전의 글'
  },
  untilFinished: '작성을 마칠 때까지 보관',
  daysLeft: (days) => `${days}일 남음`,

  returns: {
    entry: '되살리면 공까지 그대로 돌아와요.',
    edit: '되살리면 고치던 내용을 이어서 쓸 수 있어요.',
    draft: '되살리면 그날의 임시 저장 글이 돼요.',
    addedToEntry: '그날 일기가 이미 있어서, 되살리면 그 뒤에 이어 붙여 임시 저장해요.',
    addedToDraft: '그날 쓰던 글이 있어서, 되살리면 그 뒤에 이어 붙여요.',
    ballTaken: '같은 주의 다른 날과 공이 겹쳐서, 되살리면 임시 저장 글이 돼요.',
    pastLimit:
      '그날의 글, 사진과 합치면 일기 한 편에 다 담을 수 없어요. ‘최근 삭제한 항목’에 그대로 있으니, 그날 내용을 줄인 뒤 되살려 주세요.'
  },
  bringBack: '되살리기',
  erase: '영구 삭제',
  eraseTitle: '영구 삭제할까요?',
  eraseNote: '이 기기에서 바로 지워지고, 다시는 되살릴 수 없어요.',
  keep: '그대로 두기'
};
