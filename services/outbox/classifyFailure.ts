import type { OutboxItem } from '@/domain/outbox/outboxItem';
import { ApiError, getErrorMessage } from '@/services/api/errors';

import { MissingFileError } from './sendRequest';

/**
 * - `interrupted`: the app cancelled the request, or the session has ended.
 * - `offline`: not counted as an attempt.
 * - `transient`: counted, and retried with backoff.
 * - `conflict`: the event no longer applies, and is reverted.
 * - `permanent`: not retried until the user asks.
 */
export type FailureKind = 'interrupted' | 'offline' | 'transient' | 'conflict' | 'permanent';

const TRANSIENT_CLIENT_STATUSES = [408, 429];
const LOST_ACCESS_STATUSES = [403, 404];

export function classifyFailure(item: OutboxItem, error: unknown, isOnline: boolean): FailureKind {
  if (error instanceof MissingFileError) {
    return 'permanent';
  }
  if (!(error instanceof ApiError)) {
    return 'transient';
  }

  const { code, kind, status } = error;
  if (kind === 'cancelled' || status === 401) {
    return 'interrupted';
  }
  if (status === undefined) {
    return isOnline ? 'transient' : 'offline';
  }
  if (status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status)) {
    return 'transient';
  }
  const isConflict = code === 'ticket_changed' || LOST_ACCESS_STATUSES.includes(status);
  return item.op === 'addEvent' && isConflict ? 'conflict' : 'permanent';
}

/** Returns the reason that Pending changes shows. */
export function describeFailure(error: unknown): string {
  return error instanceof MissingFileError
    ? 'This file is no longer on your phone.'
    : getErrorMessage(error);
}
