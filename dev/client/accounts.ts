/** Creates accounts and teams through the API, as users do. */
import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/types/schemas';
import type { ReceivedMail } from '../mail/mailSink';
import { readInbox } from '../stack/inbox';
import { waitUntil } from '../stack/processes';
import type { StackAddress } from '../stack/stack';
import { createApiClient, getData, type ApiClient } from './apiClient';

export const TEST_PASSWORD = 'skydure-2027';

const MAILED_CODE_PATTERN = /^[A-Z0-9]{4}-[A-Z0-9]{4}$/m;

export type Account = Schemas['ProfileResponse'] & {
  password: string;
  accessToken: string;
  refreshToken: string;
  /** Sends this account's token to the stack's first API process. */
  api: ApiClient;
  stack: StackAddress;
};

type AccountOptions = { email?: string; displayName?: string };

type MemberOptions = AccountOptions & {
  role: Schemas['Role'];
  workTeamId?: string;
  /** The projects that a collaborator may see. */
  projectIds?: string[];
};

function buildAccount(stack: StackAddress, session: Schemas['SessionResponse']): Account {
  const { member, ...tokens } = session;
  const api = createApiClient(stack.apiUrls[0], tokens.accessToken);
  return { ...member, ...tokens, password: TEST_PASSWORD, api, stack };
}

/** Creates an account that has no team. */
export async function signUp(stack: StackAddress, options: AccountOptions = {}): Promise<Account> {
  const { email = `${randomUUID().slice(0, 8)}@example.com`, displayName = '김도현' } = options;
  const body = { email, displayName, password: TEST_PASSWORD };
  const api = createApiClient(stack.apiUrls[0]);
  return buildAccount(stack, await getData(api.POST('/auth/signup', { body })));
}

/** Creates a team and returns its admin. */
export async function createTeam(
  stack: StackAddress,
  { teamName = '김제 드론방제단', ...options }: AccountOptions & { teamName?: string } = {},
): Promise<Account> {
  const { api } = await signUp(stack, options);
  return buildAccount(stack, await getData(api.POST('/teams', { body: { name: teamName } })));
}

export function createWorkTeam(admin: Account, name: string): Promise<Schemas['WorkTeamResponse']> {
  return getData(admin.api.POST('/work-teams', { body: { name } }));
}

function listMails(stack: StackAddress, email: string): ReceivedMail[] {
  return readInbox(stack.directory, 'mails').filter(({ to }) => to === email);
}

/** Returns the code in the mail with the given index among those sent to email. */
export function waitForMailedCode(
  stack: StackAddress,
  email: string,
  mailIndex = 0,
): Promise<string> {
  return waitUntil(
    `a code mailed to ${email}`,
    () => listMails(stack, email)[mailIndex]?.text.match(MAILED_CODE_PATTERN)?.[0],
  );
}

/** Signs up an account, invites it to the admin's team and accepts with the mailed code. */
export async function addMember(admin: Account, options: MemberOptions): Promise<Account> {
  const { role, workTeamId, projectIds } = options;
  const { api, email } = await signUp(admin.stack, { displayName: '이준호', ...options });
  await getData(admin.api.POST('/invitations', { body: { email, role, workTeamId, projectIds } }));
  const body = { code: await waitForMailedCode(admin.stack, email) };
  return buildAccount(admin.stack, await getData(api.POST('/invitations/accept', { body })));
}
