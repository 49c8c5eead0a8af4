import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        tone="info"
        icon="document-text"
        message="We kept your unsent draft."
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Discard this draft?"
        message="What you typed and any photos or videos you added will be removed."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
