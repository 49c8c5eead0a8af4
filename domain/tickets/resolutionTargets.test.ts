import { formatTarget, toTargetMinutes, validateTarget } from './resolutionTargets';

it.each([
  [90, '90 minutes'],
  [2160, '36 hours'],
  [1440, '1 day'],
])('formats %i minutes as %p', (minutes, expectedText) => {
  expect(formatTarget(minutes)).toBe(expectedText);
});

it.each(['1.5', '1,5', ' 1.50 '])('reads %p hours as 90 minutes', (amount) => {
  expect(toTargetMinutes({ amount, unit: 'hour' })).toBe(90);
});

it.each([
  ['15', 'minute'],
  [',5', 'hour'],
  ['365', 'day'],
] as const)('accepts %p of unit %s', (amount, unit) => {
  expect(validateTarget({ amount, unit })).toBeUndefined();
});

it.each([
  ['14', 'minute'],
  ['366', 'day'],
] as const)('rejects %p of unit %s as out of range', (amount, unit) => {
  expect(validateTarget({ amount, unit })).toBe('Choose a target between 15 minutes and 365 days');
});

it.each(['', '-4', '1e3', '4h', '1,440'])('rejects %p as malformed or ambiguous', (amount) => {
  expect(validateTarget({ amount, unit: 'hour' })).toBe('Enter a number, such as 4 or 1.5');
});
