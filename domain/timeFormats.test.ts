import { formatAge, formatDateTime, formatDuration, formatEventTime } from './timeFormats';

// Times without an offset are local, so the expectations hold in every time zone.
const NOW = '2027-03-10T12:00:00';

describe('formatAge', () => {
  it.each([
    ['2027-03-11T12:00:00', 'Just now'],
    ['2027-03-10T11:59:01', 'Just now'],
    ['2027-03-10T11:00:01', '59 min'],
    ['2027-03-10T11:00:00', '1 h'],
    ['2027-03-09T12:00:01', '23 h'],
    ['2027-03-09T08:00:00', 'Yesterday'],
    ['2027-03-08T23:59:00', '8 Mar'],
    ['2026-12-31T08:00:00', '31 Dec 2026'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatAge(time, NOW)).toBe(expected);
  });
});

describe('formatDateTime', () => {
  it.each([
    ['2027-03-10T09:02:00', 'Today, 09:02'],
    ['2027-03-11T16:30:00', 'Tomorrow, 16:30'],
    ['2027-03-03T00:05:00', '3 Mar, 00:05'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatDateTime(time, NOW)).toBe(expected);
  });
});

describe('formatEventTime', () => {
  it.each([
    ['2027-03-10T09:02:00', '09:02'],
    ['2027-03-09T23:59:00', '9 Mar, 23:59'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatEventTime(time, NOW)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '1 min'],
    [45, '45 min'],
    [59.9, '1 h'],
    [320, '5 h 20 min'],
    [1440, '1 d'],
    [4570, '3 d 4 h'],
  ])('formats %d minutes as "%s"', (minuteCount, expected) => {
    expect(formatDuration(minuteCount * 60_000)).toBe(expected);
  });
});
