import type { Directory } from '../../types/sync';
import type {
  Access,
  Invitation,
  OpenParcels,
  Reassignment,
  TeamMember,
  TeamOverview,
  WorkTeamValues,
} from '../../types/team';
import type { ApiClient } from './client';

export async function fetchTeamOverview(api: ApiClient): Promise<TeamOverview> {
  const [members, directory, invitations] = await Promise.all([
    api.get<TeamMember[]>('/members'),
    api.get<Directory>('/directory'),
    api.get<Invitation[]>('/invitations'),
  ]);
  return {
    members: members.data,
    workTeams: directory.data.workTeams,
    invitations: invitations.data,
  };
}

export async function updateMember(api: ApiClient, uid: string, access: Access): Promise<void> {
  await api.put(`/members/${uid}`, access);
}

export async function fetchOpenParcelCount(api: ApiClient, uid: string): Promise<number> {
  return (await api.get<OpenParcels>(`/members/${uid}/open-parcels`)).data.parcelCount;
}

/** A null `reassignment` leaves the open parcels with the member. */
export async function deactivateMember(
  api: ApiClient,
  uid: string,
  reassignment: Reassignment | null,
): Promise<void> {
  await api.post(`/members/${uid}/deactivate`, { reassignment });
}

export async function reactivateMember(api: ApiClient, uid: string): Promise<void> {
  await api.post(`/members/${uid}/reactivate`);
}

export async function createWorkTeam(api: ApiClient, values: WorkTeamValues): Promise<void> {
  await api.post('/work-teams', values);
}

export async function updateWorkTeam(
  api: ApiClient,
  id: string,
  values: WorkTeamValues,
): Promise<void> {
  await api.put(`/work-teams/${id}`, values);
}

export async function deleteWorkTeam(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/work-teams/${id}`);
}

export async function createInvitation(
  api: ApiClient,
  request: Access & { email: string },
): Promise<void> {
  await api.post('/invitations', request);
}

export async function resendInvitation(api: ApiClient, id: string): Promise<void> {
  await api.post(`/invitations/${id}/resend`);
}

export async function revokeInvitation(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/invitations/${id}`);
}
