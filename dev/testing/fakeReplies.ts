/** A status, an optional body and optional headers, as axios-mock-adapter takes them. */
export type Reply = [status: number, body?: unknown, headers?: Record<string, string>];

export function buildErrorReply(status: number, code: string, message = code): Reply {
  return [status, { code, message }];
}

export const NOT_FOUND = buildErrorReply(404, 'not_found', 'Not found');
export const UNAUTHENTICATED = buildErrorReply(401, 'unauthenticated', 'Sign in again');
