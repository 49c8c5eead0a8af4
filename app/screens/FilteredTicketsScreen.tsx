import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { ExportButton } from '@/components/tickets/list/ExportButton';
import { TicketList } from '@/components/tickets/list/TicketList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/hooks/device/useIsOnline';

/** The tickets behind one of the Overview's counts. */
export function FilteredTicketsScreen({
  navigation,
  route,
}: RootScreenProps<'FilteredTickets'>): ReactElement {
  const { title, filters } = route.params;
  const isOnline = useIsOnline();
  const emptyState = (
    <EmptyState
      icon="file-tray-outline"
      title={isOnline ? 'No tickets here right now' : 'None saved on this phone'}
      action={{ label: 'Back to Overview', onPress: navigation.goBack }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={title}
        onBack={navigation.goBack}
        actions={<ExportButton filters={filters} />}
      />
      <TicketList filters={filters} emptyState={emptyState} />
    </Screen>
  );
}
