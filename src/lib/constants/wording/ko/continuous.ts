import type { continuous as english } from '../en/continuous';

export const continuous: typeof english = {
  goToDay: '날짜로 이동',
  finer: '왼쪽으로 밀면 하루씩 움직여요',
  backTo: (day) => `${day} 일기로 돌아가기`,
  stayHere: '여기서 계속 읽기',
  toWriting: '본문으로 이동해요',
  panorama: '옆으로 밀어 보세요',
  close: {
    noLine: '한 줄을 못 채웠어요',
    envelope: '봉투',
    toEnvelope: '봉투 보러 가기'
  }
};
