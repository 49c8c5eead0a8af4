import { suggestLocations } from './locationSearch';

const LOCATIONS = ['Annex, Room 204', 'Café Süd', 'Gym', 'Gym store', 'Room 2'].map((name) => ({
  id: name,
  name,
}));

function suggestNames(text: string) {
  return suggestLocations(LOCATIONS, text).map(({ name }) => name);
}

it.each([
  [' CAFE  sud', 'Café Süd'],
  ['room204', 'Annex, Room 204'],
  ['204, annex', 'Annex, Room 204'],
])('matches %p whatever its case, accents, spacing and word order', (text, expectedName) => {
  expect(suggestNames(text)).toEqual([expectedName]);
});

it('ranks names that start with the text first', () => {
  expect(suggestNames('room 2')).toEqual(['Room 2', 'Annex, Room 204']);
});

it('omits the name that is already entered', () => {
  expect(suggestNames('Gym')).toEqual(['Gym store']);
});

it('suggests nothing for blank text', () => {
  expect(suggestNames(' , ')).toEqual([]);
});

it('suggests at most four names', () => {
  const rooms = ['1', '2', '3', '4', '5'].map((id) => ({ id, name: `Room ${id}` }));

  expect(suggestLocations(rooms, 'room')).toHaveLength(4);
});
