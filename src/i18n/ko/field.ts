export const field = {
  pendingSync: '동기화 대기',
  satelliteUnavailable: '오프라인에서는 위성 지도를 볼 수 없습니다',
  errors: {},
};
