import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { splitIntoChunks } from '@/domain/chunks';
import {
  LABELS_PER_PAGE,
  renderLabelDocument,
  renderLabelPage,
} from '@/domain/locations/labelSheet';
import { useCancellableTask } from '@/hooks/ui/useCancellableTask';
import { useServices } from '@/hooks/useServices';

type Destination = 'printer' | 'pdf';

interface LabelOutput {
  task: UseMutationResult<void, Error, Destination>;
  pageCount: number;
  /** The page that is being rendered, from 1. */
  pageNumber: number;
}

export function useLabelOutput(locationNames: string[]): LabelOutput {
  const { documents } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const namesByPage = splitIntoChunks(locationNames, LABELS_PER_PAGE);

  const task = useCancellableTask(async (signal, destination: Destination) => {
    const pages: string[] = [];
    for (const names of namesByPage) {
      setPageNumber(pages.length + 1);
      // QR encoding blocks the JavaScript thread, so renders and presses run between pages.
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) {
        return;
      }
      pages.push(renderLabelPage(names));
    }
    const html = renderLabelDocument(pages);
    await (destination === 'printer'
      ? documents.printHtml(html)
      : documents.sharePdf(html, 'snagline-labels.pdf'));
  });

  return { task, pageCount: namesByPage.length, pageNumber };
}
