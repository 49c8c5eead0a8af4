import { matchesSearchTerms, parseSearchTerms } from './search';

const TICKET = {
  number: 142,
  title: 'Café door won’t lock',
  description: 'Same fault as #97, 100% of the time.',
  location: 'Große Halle',
};

it.each([
  ['', true],
  ['CAFE', true],
  ['  lock   door ', true],
  ["won't", true],
  ['grosse', true],
  ['fault halle', true],
  ['14', true],
  ['#142', true],
  ['#0142', false],
  ['#97', true],
  ['100%', true],
  ['#14', false],
  ['door window', false],
  ['d%r', false],
  ['locksame', false],
])('query %j matches: %s', (query, expected) => {
  expect(matchesSearchTerms(TICKET, parseSearchTerms(query))).toBe(expected);
});
