import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosRequestConfig } from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import type { UploadRequest, UploadResponse } from '@/services/device/uploader';
import type { Person, Session, Ticket, User } from '@/types/models';

import { buildErrorReply, type Reply, UNAUTHENTICATED } from './fakeReplies';
import {
  addAttachment,
  addTicketEvent,
  createTicket,
  getTicket,
  listTickets,
} from './fakeTicketRoutes';
import { buildOrganisation, buildUser, TEST_PASSWORD } from './fixtures';

export const TICKET_PATH = /^\/tickets\/[^/]+$/;
const TICKET_EVENTS_PATH = /^\/tickets\/[^/]+\/events$/;

type Handler = (user: User, request: AxiosRequestConfig) => Reply;

function getTicketId({ url = '' }: AxiosRequestConfig): string {
  return url.split('/')[2] ?? '';
}

/**
 * An in-memory API for accounts and tickets, with no role or visibility rules. A handler that a
 * test adds to `mock` replaces the one here that has the same matcher.
 */
export class FakeApi {
  readonly mock: AxiosMockAdapter;
  readonly tickets = new Map<string, Ticket>();
  /** Maps each valid Authorization header to its user's ID. Clearing it expires every session. */
  readonly sessions = new Map<unknown, string>();
  user = buildUser();
  /** Further accounts that can sign in with `TEST_PASSWORD`. */
  otherUsers: User[] = [];
  /** Supplies the display name of an assignee. */
  people: Person[] = [];
  organisation = buildOrganisation();
  /** Whether requests arrive, independently of what the phone reports. */
  isReachable = true;

  constructor(private readonly services: FakeServices) {
    this.mock = new AxiosMockAdapter(services.httpClient);
    services.httpClient.interceptors.request.use((config) => {
      this.requireConnection();
      return config;
    });
    services.uploader.handleRequest = (request) => this.handleUpload(request);
    this.addAccountRoutes();
    this.addTicketRoutes();
    this.mock.onGet('/notifications').reply(200, { items: [], unreadCount: 0 });
    this.mock.onPost('/notifications/read').reply(204);
    this.mock.onGet('/locations').reply(200, { items: [] });
    this.mock.onPut('/me/push-token').reply(204);
  }

  /** Switches airplane mode off or on. */
  setOnline(isOnline: boolean): void {
    this.isReachable = isOnline;
    this.services.connectivity.setState({ isOnline });
  }

  createSession(user = this.user): Session {
    const token = randomUUID();
    this.sessions.set(`Bearer ${token}`, user.id);
    return { token, user };
  }

  async handleUpload(request: UploadRequest): Promise<UploadResponse> {
    this.requireConnection();
    const isAuthenticated = this.sessions.has(request.headers.Authorization);
    const [status, body] = isAuthenticated ? addAttachment(this, request) : UNAUTHENTICATED;
    return { status, body: JSON.stringify(body) };
  }

  private requireConnection(): void {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  }

  private authenticate(handler: Handler): (request: AxiosRequestConfig) => Reply {
    return (request) => {
      const userId = this.sessions.get(request.headers?.Authorization);
      const user = [this.user, ...this.otherUsers].find(({ id }) => id === userId);
      return user ? handler(user, request) : UNAUTHENTICATED;
    };
  }

  private addAccountRoutes(): void {
    const { mock } = this;
    mock.onPost('/auth/signin').reply(({ data }) => {
      const { email, password } = JSON.parse(data);
      const user = [this.user, ...this.otherUsers].find((account) => account.email === email);
      return user && password === TEST_PASSWORD
        ? [200, this.createSession(user)]
        : buildErrorReply(401, 'unauthenticated', 'Wrong e-mail or password');
    });
    mock.onPost('/auth/signup').reply(({ data }) => {
      const { email, displayName, organisationName } = JSON.parse(data);
      this.user = buildUser({
        email,
        displayName,
        role: organisationName ? 'supervisor' : 'reporter',
      });
      return [201, this.createSession()];
    });
    mock
      .onPost('/auth/signout')
      .reply(({ headers }) =>
        this.sessions.delete(headers?.Authorization) ? [204] : UNAUTHENTICATED,
      );
    mock.onGet('/me').reply(this.authenticate((user) => [200, user]));
    mock.onPatch('/me').reply(
      this.authenticate((user, { data }) => {
        const update = JSON.parse(data);
        const notifyPrefs = { ...user.notifyPrefs, ...update.notifyPrefs };
        this.user = { ...user, ...update, notifyPrefs };
        return [200, this.user];
      }),
    );
    mock.onGet('/organisation').reply(this.authenticate(() => [200, this.organisation]));
  }

  private addTicketRoutes(): void {
    const { mock } = this;
    mock
      .onGet('/tickets')
      .reply(this.authenticate((user, { params }) => listTickets(this, user, params)));
    mock
      .onPost('/tickets')
      .reply(this.authenticate((user, { data }) => createTicket(this, user, JSON.parse(data))));
    mock
      .onGet(TICKET_PATH)
      .reply(
        this.authenticate((_user, request) =>
          getTicket(this, getTicketId(request), request.headers?.['If-None-Match']),
        ),
      );
    mock
      .onPost(TICKET_EVENTS_PATH)
      .reply(
        this.authenticate((user, request) =>
          addTicketEvent(this, user, getTicketId(request), JSON.parse(request.data)),
        ),
      );
  }
}
