import type { Catalog } from '../catalog';
import type { dashboard as source } from '../ko/dashboard';

export const dashboard: Catalog<typeof source> = {
  live: 'Live',
  connecting: 'Connecting',
  progressLabel: '{{percent}}% complete',
  totalArea: '{{area}} in all',
  allWorkTeams: 'All',
  workTeams: { title: 'By work team', unassigned: 'No work team', former: 'Former work team' },
  operators: { title: 'By operator', unassigned: 'Unassigned', former: 'Former member' },
  otherProjects: 'Other projects',
  outdated: {
    title: 'Last updated: {{time}}',
    offline: 'The figures update when you are back online.',
    totalsOnly: 'Progress by work team and operator appears when you are back online.',
    pending: '{{count, number}} changes on this phone are not included yet.',
    pending_one: '1 change on this phone is not included yet.',
  },
  empty: {
    title: 'No parcels yet',
    adminMessage: 'Import parcels to follow the spraying progress here.',
    memberMessage: 'Progress appears here once your manager imports parcels.',
    action: 'Import parcels',
  },
  emptyWorkTeam: 'No parcels of this project are assigned to this work team.',
  errors: {},
};
