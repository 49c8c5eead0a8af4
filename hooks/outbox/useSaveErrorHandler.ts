import { useCallback } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { useServices } from '@/hooks/useServices';

/** Returns a stable handler for a failed write to the phone's own storage. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { crashReporter } = useServices();
  const { showToast } = useToast();
  return useCallback(
    (error) => {
      crashReporter.reportError(error);
      showToast('Couldn’t save on this phone. Free up some space and try again.', 'error');
    },
    [crashReporter, showToast],
  );
}
