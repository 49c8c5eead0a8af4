import type { ErrorBody } from '@/types/models';

import { ApiError } from './errors';

const BODILESS_STATUSES = [204, 304];

function isObject(body: unknown): body is Record<string, unknown> {
  return typeof body === 'object' && body !== null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return isObject(body) && typeof body.code === 'string' && typeof body.message === 'string';
}

/** Returns the error that a response stands for. A proxy's own 401 or 404 is not the API's. */
export function findResponseError(status: number, body: unknown): ApiError | undefined {
  if (status >= 400 && isErrorBody(body)) {
    return new ApiError('http', { status, body });
  }
  const isSuccess = BODILESS_STATUSES.includes(status) || (status < 300 && isObject(body));
  return isSuccess ? undefined : new ApiError('invalidResponse');
}

/** Returns `body` if it is the record with the ID `expectedId`, and throws otherwise. */
export function requireRecord<Body extends { id: string }>(
  body: unknown,
  expectedId: string,
): Body {
  if (!isObject(body) || body.id !== expectedId) {
    throw new ApiError('invalidResponse');
  }
  return body as Body;
}
