import { AxiosError, getAdapter } from 'axios';

import type { FakeServices } from '@/dev/fakes/createFakeServices';

import type { Reply } from './fakeReplies';

export const TIMEOUT_FAULT_DURATION_MS = 15_000;

/**
 * - A `Reply` answers in place of the server.
 * - `lostRequest` fails before the server sees the request.
 * - `lostResponse` fails after the server has committed it.
 * - `timeout` does the same, after `TIMEOUT_FAULT_DURATION_MS`.
 */
export type Fault = Reply | 'lostRequest' | 'lostResponse' | 'timeout';

/** Applies queued faults to the outbox's requests. Create it after the `FakeApi`. */
export class FaultInjector {
  /** Each ticket or event request consumes the first. */
  readonly textFaults: Fault[] = [];
  readonly uploadFaults: Fault[] = [];
  textRequestCount = 0;

  constructor({ httpClient, uploader }: FakeServices) {
    const adapter = getAdapter(httpClient.defaults.adapter);
    httpClient.defaults.adapter = (config) => {
      if (config.method !== 'post' || !config.url?.startsWith('/tickets')) {
        return adapter(config);
      }
      this.textRequestCount += 1;
      return applyFault(
        this.textFaults.shift(),
        () => adapter(config),
        ([status, data]) => ({ status, data, config, headers: {}, statusText: '' }),
      );
    };

    const { handleRequest } = uploader;
    uploader.handleRequest = (request) =>
      applyFault(
        this.uploadFaults.shift(),
        () => handleRequest(request),
        ([status, body]) => ({
          status,
          body: typeof body === 'string' ? body : JSON.stringify(body),
        }),
      );
  }
}

async function applyFault<Response>(
  fault: Fault | undefined,
  forwardRequest: () => Promise<Response>,
  buildResponse: (reply: Reply) => Response,
): Promise<Response> {
  if (fault === undefined) {
    return forwardRequest();
  }
  if (Array.isArray(fault)) {
    return buildResponse(fault);
  }
  if (fault !== 'lostRequest') {
    await forwardRequest();
  }
  if (fault === 'timeout') {
    await new Promise((resolve) => setTimeout(resolve, TIMEOUT_FAULT_DURATION_MS));
    throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED);
  }
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
