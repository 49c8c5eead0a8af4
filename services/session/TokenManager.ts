import { revokeSession } from '@/services/api/auth';
import { ApiClient } from '@/services/api/client';
import { hasStatus } from '@/services/api/errors';
import type { StoredTokens } from '@/services/device/tokenStore';
import type { Environment } from '@/services/environment';
import type { Session } from '@/types/models';

/** Stores the session token, and keeps each ended session's token until the server revokes it. */
export class TokenManager {
  private tokens: StoredTokens = { unrevokedTokens: [] };

  constructor(private readonly environment: Environment) {}

  async loadSession(): Promise<StoredTokens['session']> {
    this.tokens = (await this.environment.services.tokenStore.readTokens()) ?? this.tokens;
    return this.tokens.session;
  }

  saveSession({ token, user }: Session): Promise<void> {
    return this.saveTokens({ ...this.tokens, session: { userId: user.id, token } });
  }

  /** Queues the current token, if any, for revocation. */
  async endSession(): Promise<void> {
    const { session, unrevokedTokens } = this.tokens;
    if (session) {
      await this.saveTokens({ unrevokedTokens: [...unrevokedTokens, session.token] });
    }
  }

  /** Revoking a session also deletes its push token. Never rejects. */
  async revokeEndedSessions(): Promise<void> {
    await Promise.all(
      this.tokens.unrevokedTokens.map((token) =>
        this.revokeToken(token).catch(this.environment.reportError),
      ),
    );
  }

  private async revokeToken(token: string): Promise<void> {
    const { monitor, services } = this.environment;
    try {
      await revokeSession(new ApiClient(services.httpClient, monitor, { token }));
    } catch (error) {
      // A 401 means that the session has already ended on the server.
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }
    const unrevokedTokens = this.tokens.unrevokedTokens.filter((other) => other !== token);
    await this.saveTokens({ ...this.tokens, unrevokedTokens });
  }

  private saveTokens(tokens: StoredTokens): Promise<void> {
    this.tokens = tokens;
    return this.environment.services.tokenStore.writeTokens(tokens);
  }
}
