import type { Schemas } from './schemas';

export type TeamMember = Schemas['MemberResponse'];
export type WorkTeam = Schemas['WorkTeamResponse'];
export type Invitation = Schemas['InvitationResponse'];
export type Access = Required<Schemas['AccessRequest']>;
export type Reassignment = Schemas['Reassignment'];
export type OpenParcels = Schemas['OpenParcelsResponse'];
export type WorkTeamValues = { name: string; memberIds: string[] };

export type TeamOverview = {
  members: TeamMember[];
  workTeams: WorkTeam[];
  invitations: Invitation[];
};
