import type { Services } from '@/services/Services';

/** Replacements for the services whose native modules do not run in a browser. */
export function createBrowserStandIns(): Partial<Services> {
  return {};
}
