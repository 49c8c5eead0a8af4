import { createAccount, createSession, resetPassword } from '@/services/api/auth';
import { ApiClient } from '@/services/api/client';
import type { Environment } from '@/services/environment';
import { Observable } from '@/services/Observable';
import { DEFAULT_PREFERENCES } from '@/services/storage/PreferenceStore';
import type { PasswordResetInput, Session, SignInInput, SignUpInput } from '@/types/models';

import { deleteCachedData, readCachedUser, writeCachedUser } from './cachedData';
import { TokenManager } from './TokenManager';
import { UserSession } from './UserSession';

export interface SessionState {
  /** Absent while signed out. */
  session?: UserSession;
  /** Whether the server ended the previous session. */
  hasExpired: boolean;
}

/** Starts, restores and ends the phone's one session. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ hasExpired: false });
  private readonly anonymousApi: ApiClient;
  private readonly tokens: TokenManager;

  constructor(private readonly environment: Environment) {
    this.anonymousApi = new ApiClient(environment.services.httpClient, environment.monitor);
    this.tokens = new TokenManager(environment);
  }

  /** Resumes the stored session without a request. */
  async restore(): Promise<void> {
    const { database } = this.environment;
    const storedSession = await this.tokens.loadSession();
    const user = storedSession && (await readCachedUser(database, storedSession.userId));
    if (storedSession && user) {
      await this.openSession({ token: storedSession.token, user });
    } else {
      // An iOS reinstall leaves the token behind, and an interrupted sign-out can leave anything.
      await this.deleteSessionData();
    }
  }

  readonly signIn = async (input: SignInInput): Promise<void> =>
    this.beginSession(await createSession(this.anonymousApi, input));

  readonly signUp = async (input: SignUpInput): Promise<void> =>
    this.beginSession(await createAccount(this.anonymousApi, input));

  readonly resetPassword = (input: PasswordResetInput): Promise<void> =>
    resetPassword(this.anonymousApi, input);

  /** Works offline. The server revokes the session at the next sync. */
  readonly signOut = (): Promise<void> => this.endSession({ hasExpired: false });

  /** Sends everything that is waiting, and refreshes cached data. Never rejects. */
  async sync(): Promise<void> {
    await Promise.all([this.state.getValue().session?.sync(), this.tokens.revokeEndedSessions()]);
  }

  close(): void {
    this.state.getValue().session?.close();
  }

  private async beginSession(session: Session): Promise<void> {
    await writeCachedUser(this.environment.database, session.user);
    await this.tokens.saveSession(session);
    await this.openSession(session);
    void this.sync();
  }

  private async openSession(credentials: Session): Promise<void> {
    const session: UserSession = new UserSession(this.environment, credentials, () => {
      // A late 401 for an ended session must not end the next user's.
      if (this.state.getValue().session === session) {
        void this.endSession({ hasExpired: true });
      }
    });
    await session.load();
    session.start();
    this.state.setValue({ session, hasExpired: false });
  }

  private async endSession(state: SessionState): Promise<void> {
    this.close();
    this.state.setValue(state);
    await this.deleteSessionData();
    void this.tokens.revokeEndedSessions();
  }

  /** Never rejects. `restore` repeats a step that failed, unless a user has signed in by then. */
  private async deleteSessionData(): Promise<void> {
    const { database, preferenceStore, reportError, services } = this.environment;
    const steps = [
      this.tokens.endSession(),
      deleteCachedData(database),
      services.imageCache.clearImages(),
      services.documents.deleteSharedFiles(),
      services.push.dismissNotifications(),
      preferenceStore.update({ listScope: DEFAULT_PREFERENCES.listScope }),
    ];
    await Promise.all(steps.map((step) => step.catch(reportError)));
  }
}
