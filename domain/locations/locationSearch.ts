import { foldText, parseSearchTerms } from '@/domain/search';
import type { Location } from '@/types/models';

const MAX_SUGGESTION_COUNT = 4;

/** A search runs over up to 2,000 locations per keystroke. */
const searchTexts = new WeakMap<Location, string>();

/** Omits spaces and commas, so that "room204" matches "Room 204". */
function getSearchText(location: Location): string {
  const searchText = searchTexts.get(location) ?? foldText(location.name).replace(/[\s,]/g, '');
  searchTexts.set(location, searchText);
  return searchText;
}

function parseLocationTerms(query: string): string[] {
  return parseSearchTerms(query.replaceAll(',', ' '));
}

/** Returns the locations that contain every word of `query`, ignoring case and accents. */
export function searchLocations(locations: Location[], query: string): Location[] {
  const terms = parseLocationTerms(query);
  return locations.filter((location) =>
    terms.every((term) => getSearchText(location).includes(term)),
  );
}

/** Returns the best matches for partly typed `text`, beginning with those that start with it. */
export function suggestLocations(locations: Location[], text: string): Location[] {
  const prefix = parseLocationTerms(text).join('');
  if (prefix === '') {
    return [];
  }
  const matches = searchLocations(locations, text).filter(({ name }) => name !== text.trim());
  const prefixMatches = matches.filter((location) => getSearchText(location).startsWith(prefix));
  return [...new Set([...prefixMatches, ...matches])].slice(0, MAX_SUGGESTION_COUNT);
}
