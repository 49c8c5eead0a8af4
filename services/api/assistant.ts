import { CATEGORIES } from '@/domain/labels';
import type { DraftReply } from '@/types/models';

import type { ApiClient } from './client';

export function requestDraft(api: ApiClient, text: string): Promise<DraftReply> {
  return api.post<DraftReply>('/ai/draft', { text, categories: CATEGORIES });
}
