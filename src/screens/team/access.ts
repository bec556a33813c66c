import type { Access, TeamMember } from '../../types/team';

export const ROLES = ['admin', 'operator', 'collaborator'] as const;

/** A form keeps both scopes while the role is switched; a request has only the role's own. */
export function normalizeAccess({ role, workTeamId, projectIds }: Access): Access {
  return role === 'collaborator'
    ? { role, workTeamId: null, projectIds: [...projectIds].sort() }
    : { role, workTeamId, projectIds: [] };
}

export function isSameAccess(first: Access, second: Access): boolean {
  return JSON.stringify(normalizeAccess(first)) === JSON.stringify(normalizeAccess(second));
}

export function canHoldParcels({ role, active }: TeamMember): boolean {
  return active && role !== 'collaborator';
}
