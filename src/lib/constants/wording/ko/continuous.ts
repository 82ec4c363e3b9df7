import type { continuous as english } from '../en/continuous';

export const continuous: typeof english = {
  goToDay: '다른 날로 이동',
  finer: '누른 채 왼쪽으로 밀면 하루씩 넘어가요',
  backTo: (day) => `${day}로 돌아가기`,
  stayHere: '여기서 계속 읽기',
  toWriting: '일기 글로 이동해요',
  panorama: '옆으로 밀어 보세요',
  close: {
    noLine: '봉투 없음',
    envelope: '봉투',
    toEnvelope: '봉투 보러 가기'
  }
};
