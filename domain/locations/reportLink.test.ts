import { buildReportLink, parseReportLink } from './reportLink';

it.each(['Room 204', 'R&D <Lab> "Süd"', 'Bay #2 + 50% ramp?'])(
  'decodes the location %j',
  (location) => {
    expect(parseReportLink(`snagline://report?location=${encodeURIComponent(location)}`)).toEqual({
      location,
    });
  },
);

it.each([
  'SNAGLINE://REPORT?location=Lobby',
  'snagline://report/?location=Lobby',
  'snagline:///report?source=label&location=%20Lobby#top',
])('accepts the variant %s', (url) => {
  expect(parseReportLink(url)).toEqual({ location: 'Lobby' });
});

it.each(['snagline://report', 'snagline://report?location=%20'])(
  'returns no location for %s',
  (url) => {
    expect(parseReportLink(url)).toStrictEqual({});
  },
);

it.each(['', 'Lobby', 'snagline://reports', 'https://example.com/report?location=Lobby'])(
  'rejects %j',
  (url) => {
    expect(parseReportLink(url)).toBeUndefined();
  },
);

it.each(['R&D <Lab> "Süd"', '100% + #2 = 厨房 🔧'])('parses the link built for %p', (location) => {
  expect(parseReportLink(buildReportLink(location))).toEqual({ location });
});
