export const dashboard = {
  live: '실시간',
  connecting: '연결 중',
  progressLabel: '진행률 {{percent}}%',
  totalArea: '전체 {{area}}',
  allWorkTeams: '전체',
  workTeams: { title: '팀별', unassigned: '팀 미배정', former: '이전 팀' },
  operators: { title: '방제사별', unassigned: '미배정', former: '이전 구성원' },
  otherProjects: '다른 방제 사업',
  outdated: {
    title: '{{time}} 기준',
    offline: '연결되면 최신 현황으로 바뀝니다.',
    totalsOnly: '팀별, 방제사별 현황은 연결되면 나타납니다.',
    pending: '이 기기의 동기화 대기 {{count, number}}건은 아직 빠져 있습니다.',
  },
  empty: {
    title: '아직 등록된 필지가 없습니다',
    adminMessage: '필지를 등록하면 방제 현황이 여기에 나타납니다.',
    memberMessage: '관리자가 필지를 등록하면 방제 현황이 여기에 나타납니다.',
    action: '필지 등록',
  },
  emptyWorkTeam: '이 사업에는 이 팀에 배정된 필지가 없습니다.',
  errors: {},
};
