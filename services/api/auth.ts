import type { PasswordResetInput, Session, SignInInput, SignUpInput } from '@/types/models';

import type { ApiClient } from './client';

export function createAccount(api: ApiClient, input: SignUpInput): Promise<Session> {
  return api.post('/auth/signup', input);
}

export function createSession(api: ApiClient, input: SignInInput): Promise<Session> {
  return api.post('/auth/signin', input);
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.post('/auth/signout');
}

export function resetPassword(api: ApiClient, input: PasswordResetInput): Promise<void> {
  return api.post('/auth/password-reset', input);
}
