import type { DeletionRequest, PasswordChangeInput, User, UserUpdate } from '@/types/models';

import type { ApiClient } from './client';
import { requireRecord } from './responses';

export async function fetchCurrentUser(api: ApiClient, userId: string): Promise<User> {
  return requireRecord<User>(await api.get('/me'), userId);
}

export function updateCurrentUser(api: ApiClient, update: UserUpdate): Promise<User> {
  return api.patch('/me', update);
}

export function changePassword(api: ApiClient, input: PasswordChangeInput): Promise<void> {
  return api.put('/me/password', input);
}

export function createDeletionRequest(api: ApiClient): Promise<DeletionRequest> {
  return api.post('/deletion-requests');
}

export function cancelDeletionRequest(api: ApiClient, requestId: string): Promise<void> {
  return api.delete(`/deletion-requests/${requestId}`);
}
