import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExpoDocuments } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const documents = createExpoDocuments();
const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const download = {
  url: 'https://api.snagline.test/exports/tickets.csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'tickets.csv',
  signal: new AbortController().signal,
};

function getSharedFile(fileName: string) {
  return new File(Paths.cache, 'shared', fileName);
}

beforeEach(() => jest.clearAllMocks());

it('downloads with the headers and the abort signal', async () => {
  await documents.shareCsv(download);

  const { url, headers, signal } = download;
  expect(downloadFile).toHaveBeenCalledWith(url, expect.any(File), { headers, signal });
});

it('shares the downloaded file with its type for each platform', async () => {
  await documents.shareCsv(download);

  expect(shareAsync).toHaveBeenCalledWith(getSharedFile('tickets.csv').uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('shares nothing after a failed download', async () => {
  downloadFile.mockRejectedValueOnce(new Error('unexpected end of stream'));

  await expect(documents.shareCsv(download)).rejects.toThrow('unexpected end of stream');

  expect(shareAsync).not.toHaveBeenCalled();
});

it('deletes the previously shared file', async () => {
  await documents.shareCsv(download);

  await documents.shareCsv({ ...download, fileName: 'later.csv' });

  expect(getSharedFile('tickets.csv').exists).toBe(false);
});

it('deletes the last shared file on request', async () => {
  await documents.shareCsv(download);

  await documents.deleteSharedFiles();

  expect(getSharedFile('tickets.csv').exists).toBe(false);
});

it('shares a PDF under the given file name', async () => {
  const renderedFile = new File(Paths.cache, 'random.pdf');
  renderedFile.create();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });

  await documents.sharePdf('<p>', 'labels.pdf');

  expect(shareAsync).toHaveBeenCalledWith(getSharedFile('labels.pdf').uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('resolves when iOS reports a dismissed print dialog', async () => {
  const dismissal = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValue(dismissal);

  await expect(documents.printHtml('<p>')).resolves.toBeUndefined();
});

it('rejects on any other print failure', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('PDF not rendered'));

  await expect(documents.printHtml('<p>')).rejects.toThrow('PDF not rendered');
});
