import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { MessageScreen } from '@/components/ui/MessageScreen';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <MessageScreen>
      <ErrorState
        title="Snagline couldn’t start"
        message="It can’t open its saved data. Check that your phone has free storage."
        onRetry={onRetry}
      />
    </MessageScreen>
  );
}
