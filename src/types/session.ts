export type Role = 'admin' | 'operator' | 'collaborator';

export type Member = {
  uid: string;
  email: string;
  displayName: string;
  teamId: string | null;
  teamName: string | null;
  role: Role | null;
  workTeamId: string | null;
  active: boolean;
};

export type Session = { accessToken: string; refreshToken: string; member: Member };
