import { randomUUID } from 'node:crypto';

import { create as createHttpClient, type AxiosInstance } from 'axios';

import type {
  Organisation,
  Role,
  Session,
  SignUpInput,
  Ticket,
  TicketEventInput,
  TicketInput,
  TicketPage,
  TicketSummary,
} from '@/types/models';

import { API_URL } from './environment';

/** An account on the test server, with an API session of its own. */
export interface TestAccount {
  id: string;
  email: string;
  password: string;
  displayName: string;
  api: AxiosInstance;
}

function createApiClient(token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createHttpClient({ baseURL: API_URL, headers, proxy: false });
}

async function signUp(input: Omit<SignUpInput, 'email' | 'password'>): Promise<TestAccount> {
  const firstName = input.displayName
    .toLowerCase()
    .replace(/[^a-z].*/, '')
    .slice(0, 20);
  const email = `${firstName}${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  const { data } = await createApiClient().post<Session>('/auth/signup', {
    ...input,
    email,
    password,
  });
  const api = createApiClient(data.token);
  return { id: data.user.id, email, password, displayName: input.displayName, api };
}

/** Creates an empty organisation, which isolates a test from all others. */
export function createSupervisor(displayName = 'Sam Reyes'): Promise<TestAccount> {
  return signUp({ displayName, organisationName: 'Harbour Works' });
}

export async function fetchInviteCode(supervisor: TestAccount): Promise<string> {
  const { data } = await supervisor.api.get<Required<Organisation>>('/organisation');
  return data.inviteCode;
}

export async function createMember(
  supervisor: TestAccount,
  role: Role,
  displayName: string,
): Promise<TestAccount> {
  const member = await signUp({ displayName, inviteCode: await fetchInviteCode(supervisor) });
  await supervisor.api.patch(`/members/${member.id}`, { role });
  return member;
}

export async function createTicket(
  reporter: TestAccount,
  fields: Partial<TicketInput> = {},
): Promise<Ticket> {
  const { data } = await reporter.api.post<Ticket>('/tickets', {
    clientId: randomUUID(),
    title: 'Water leaking from ceiling',
    category: 'plumbing',
    location: 'Science block, room 204',
    ...fields,
  });
  return data;
}

export async function addEvent(
  actor: TestAccount,
  ticketId: string,
  event: Omit<TicketEventInput, 'clientId'>,
): Promise<Ticket> {
  const { data } = await actor.api.post<Ticket>(`/tickets/${ticketId}/events`, {
    clientId: randomUUID(),
    ...event,
  });
  return data;
}

export async function listReportedTickets(reporter: TestAccount): Promise<TicketSummary[]> {
  const { data } = await reporter.api.get<TicketPage>('/tickets');
  return data.items;
}
