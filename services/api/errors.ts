import type { ErrorBody } from '@/types/models';

/** `invalidResponse` is a response that is not the API's JSON, such as a captive portal's page. */
export type ApiErrorKind = 'http' | 'connection' | 'timeout' | 'invalidResponse' | 'cancelled';

/** A failed request. `message` holds no user text, so that it is safe in a crash report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** `status`, `code` and `serverMessage` are present only if `kind` is `http`. */
  readonly status?: number;
  readonly code?: string;
  readonly serverMessage?: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly kind: ApiErrorKind,
    response?: { status: number; body: ErrorBody },
  ) {
    const details = response ? ` status=${response.status} code=${response.body.code}` : '';
    super(`API request failed: kind=${kind}${details}`);
    this.status = response?.status;
    this.code = response?.body.code;
    this.serverMessage = response?.body.message;
    this.fields = response?.body.fields ?? {};
  }
}

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_MESSAGE;
  }
  switch (error.kind) {
    case 'connection':
    case 'timeout':
      return 'No connection';
    case 'invalidResponse':
      return 'Can’t reach Snagline right now. Try again shortly.';
    case 'http':
    case 'cancelled':
      return Object.values(error.fields)[0] ?? error.serverMessage ?? FALLBACK_MESSAGE;
  }
}
