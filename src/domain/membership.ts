import type { Member } from '../types/session';

/** A deactivated member stays signed in, to leave the team or delete the account, but sees no data. */
export function hasTeamAccess(member: Member | null): boolean {
  return member !== null && member.teamId !== null && member.active;
}

/** Changes whenever the data on screen belongs to another member or team, or may no longer be seen. */
export function getMembershipKey(member: Member | null): string {
  return member ? `${member.uid}:${member.teamId}:${member.active}` : '';
}
