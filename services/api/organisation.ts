import type { Organisation, OrganisationUpdate } from '@/types/models';

import type { ApiClient } from './client';

export function updateOrganisation(
  api: ApiClient,
  update: OrganisationUpdate,
): Promise<Organisation> {
  return api.patch('/organisation', update);
}
