import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { TicketForm } from '@/components/tickets/form/TicketForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInitialDraft } from '@/hooks/tickets/useInitialDraft';

export function TicketFormScreen({
  navigation,
  route,
}: RootScreenProps<'TicketForm'>): ReactElement {
  const { prefill, location, rejectedTicketId } = route.params ?? {};
  const initialDraft = useInitialDraft(rejectedTicketId);

  function leaveForm(ticketId: string): void {
    if (ticketId === rejectedTicketId) {
      navigation.goBack();
    } else {
      navigation.replace('TicketDetail', { ticketId });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={rejectedTicketId ? 'Edit ticket' : 'New ticket'}
        onClose={navigation.goBack}
      />
      {initialDraft && (
        <TicketForm
          initialDraft={initialDraft}
          incomingValues={prefill || location ? { prefill, location } : undefined}
          onIncomingValuesHandled={() =>
            navigation.setParams({ prefill: undefined, location: undefined })
          }
          onSubmitted={leaveForm}
        />
      )}
    </Screen>
  );
}
