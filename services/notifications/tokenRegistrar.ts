import type { ApiClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { registerPushToken } from '@/services/api/notifications';
import type { Services } from '@/services/Services';
import type { PushTokenInput } from '@/types/models';

/**
 * Returns a function that sends `newToken`, or else the phone's current token, to the server. Each
 * token is sent once, unless its request fails.
 */
export function createTokenRegistrar(
  api: ApiClient,
  { crashReporter, push }: Pick<Services, 'crashReporter' | 'push'>,
): (newToken?: PushTokenInput) => void {
  let sentToken: string | undefined;

  async function sendToken(newToken: PushTokenInput | undefined): Promise<void> {
    const deviceToken = newToken ?? (await push.getToken());
    if (deviceToken.token !== sentToken) {
      sentToken = deviceToken.token;
      await registerPushToken(api, deviceToken);
    }
  }

  return (newToken) => {
    sendToken(newToken).catch((error: unknown) => {
      sentToken = undefined;
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
    });
  };
}
