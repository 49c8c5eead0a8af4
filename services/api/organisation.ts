import type { Organisation, OrganisationUpdate } from '@/types/models';

import type { ApiClient } from './client';

export function fetchOrganisation(api: ApiClient): Promise<Organisation> {
  return api.get('/organisation');
}

export function updateOrganisation(
  api: ApiClient,
  update: OrganisationUpdate,
): Promise<Organisation> {
  return api.patch('/organisation', update);
}

export function createInviteCode(api: ApiClient): Promise<Organisation> {
  return api.post('/organisation/invite-code');
}
