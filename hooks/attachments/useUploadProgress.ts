import { useUserSession } from '@/contexts/SessionContext';
import { useObservableSelector } from '@/hooks/useObservable';

/** Returns the fraction sent, in steps of 0.01, or undefined unless the attachment is uploading. */
export function useUploadProgress(attachmentId: string): number | undefined {
  return useObservableSelector(useUserSession().stores.uploadProgress, (progress) =>
    progress?.attachmentId === attachmentId ? Math.round(progress.fraction * 100) / 100 : undefined,
  );
}
