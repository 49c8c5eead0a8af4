import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface CsvDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
}

/** Passes documents to the system. Dismissing its share sheet or print dialog is not an error. */
export interface Documents {
  /** Opens the share sheet only after the whole file has arrived. */
  shareCsv(download: CsvDownload): Promise<void>;
  sharePdf(html: string, fileName: string): Promise<void>;
  printHtml(html: string): Promise<void>;
  /** Deletes the app's copy of the last shared file. */
  deleteSharedFiles(): Promise<void>;
}

const A4_SIZE_POINTS = { width: 595, height: 842 };

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedDirectory(): void {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/**
 * Deletes the previous file only now, because on Android the receiving app may read it after
 * `shareAsync` resolves.
 */
function prepareSharedFile(fileName: string): File {
  deleteSharedDirectory();
  const directory = getSharedDirectory();
  directory.create();
  return new File(directory, fileName);
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createExpoDocuments(): Documents {
  return {
    async shareCsv({ url, headers, fileName, signal }) {
      const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), {
        headers,
        signal,
      });
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
    async sharePdf(html, fileName) {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
      const file = prepareSharedFile(fileName);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async printHtml(html) {
      try {
        await printAsync({ html, ...A4_SIZE_POINTS });
      } catch (error) {
        if (!isPrintCancellation(error)) {
          throw error;
        }
      }
    },
    deleteSharedFiles: async () => deleteSharedDirectory(),
  };
}
