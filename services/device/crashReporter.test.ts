import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crashReporter';

const DSN = 'http://key@127.0.0.1/1';
const fetchMock = jest.fn();

/** Returns the request bodies that the real Sentry SDK has passed to `fetch`. */
async function flushReports() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => String(request.body));
}

beforeEach(() => {
  global.fetch = fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

it('logs the error and does not start Sentry without a DSN', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('failure');

  startCrashReporter(undefined).reportError(error);

  expect(logError).toHaveBeenCalledWith(error);
  expect(Sentry.getClient()).toBeUndefined();
});

it('sends the type and stack trace of an error', async () => {
  startCrashReporter(DSN).reportError(new RangeError('failure'));

  const [report] = await flushReports();
  expect(report).toContain('"type":"RangeError"');
  expect(report).toContain('"frames":[{');
});

it('sends no text from messages, causes, attached values or breadcrumbs', async () => {
  const reporter = startCrashReporter(DSN);
  const ticketText = ['Boiler', 'leak'].join(' ');
  Sentry.addBreadcrumb({ type: 'http', data: { url: `/tickets?q=${ticketText}` } });

  reporter.reportError(new Error(ticketText, { cause: new Error(ticketText) }));
  reporter.reportError({ title: ticketText });
  reporter.reportError(ticketText);

  const reports = await flushReports();
  expect(reports).toHaveLength(3);
  expect(reports.join()).not.toContain(ticketText);
});

it('drops a report that it cannot deliver', async () => {
  const reporter = startCrashReporter(DSN);
  fetchMock.mockRejectedValueOnce(new Error('connection refused'));
  reporter.reportError(new RangeError('first'));
  await flushReports();
  fetchMock.mockClear();

  reporter.reportError(new TypeError('second'));

  expect(await flushReports()).toEqual([expect.stringContaining('"type":"TypeError"')]);
});
