import type { Documents } from '@/services/device/documents';

function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function openInNewTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** A CSV file becomes a download. A printable page opens in a tab, which the browser can print. */
export function createBrowserDocuments(): Documents {
  return {
    async shareCsv({ url, headers, fileName, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        throw new Error(`download CSV: status=${response.status}`);
      }
      saveFile(await response.blob(), fileName);
    },
    sharePdf: openInNewTab,
    printHtml: openInNewTab,
    deleteSharedFiles: () => Promise.resolve(),
  };
}
