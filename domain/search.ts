const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Letters without a Unicode decomposition, and the quotes that phone keyboards substitute. */
const VARIANTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const VARIANT_PATTERN = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

interface SearchableTicket {
  number?: number;
  title: string;
  location: string;
  description?: string;
}

/** Folding dominates the cost of a search, which runs over every cached ticket per keystroke. */
const searchTexts = new WeakMap<SearchableTicket, string>();

/** Returns `text` in lower case without accents, exactly as the server's `FoldText` does. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(VARIANT_PATTERN, (character) => VARIANTS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

function getSearchText(ticket: SearchableTicket): string {
  const searchText =
    searchTexts.get(ticket) ??
    foldText([ticket.number, ticket.title, ticket.description, ticket.location].join('\n'));
  searchTexts.set(ticket, searchText);
  return searchText;
}

function isReferenceTo(term: string, ticket: SearchableTicket): boolean {
  return ticket.number !== undefined && term === `#${ticket.number}`;
}

/** Returns whether every term occurs in `ticket`. A term such as `#142` also matches its number. */
export function matchesSearchTerms(ticket: SearchableTicket, terms: string[]): boolean {
  return terms.every((term) => isReferenceTo(term, ticket) || getSearchText(ticket).includes(term));
}
