import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ActiveFilters } from '@/components/tickets/list/ActiveFilters';
import { ExportButton } from '@/components/tickets/list/ExportButton';
import { FilterButton } from '@/components/tickets/list/FilterButton';
import { FilterSheet } from '@/components/tickets/list/FilterSheet';
import { NoTickets } from '@/components/tickets/list/NoTickets';
import { StatusFilter } from '@/components/tickets/list/StatusFilter';
import { TicketList } from '@/components/tickets/list/TicketList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { SCOPE_LABELS } from '@/domain/labels';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import {
  listActiveFilters,
  toTicketFilters,
  type TriageFilters,
} from '@/domain/tickets/triageFilters';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { usePrefetchLocations } from '@/hooks/locations/useLocations';
import { usePrefetchAssignableMembers } from '@/hooks/organisation/useAssignableMembers';
import { useOrganisation } from '@/hooks/organisation/useOrganisation';
import { useListScope } from '@/hooks/tickets/useListScope';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';
import type { TicketStatus } from '@/types/models';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 375;

export function TicketListScreen({ navigation }: TabScreenProps<'Tickets'>): ReactElement {
  const { role } = useCurrentUser();
  const { data: organisation } = useOrganisation();
  const { scope, availableScopes, setScope } = useListScope();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<TicketStatus>();
  const [triageFilters, setTriageFilters] = useState<TriageFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isWide = useScaledWidth() >= MIN_WIDTH_FOR_FULL_PLACEHOLDER;
  usePrefetchAssignableMembers();
  usePrefetchLocations();

  const filters: TicketFilters = {
    ...toTicketFilters(triageFilters),
    scope,
    status,
    q: searchText.trim() || undefined,
  };
  const triageFilterCount = listActiveFilters(triageFilters).length;
  const isFiltered = triageFilterCount > 0 || status !== undefined || filters.q !== undefined;

  function clearFilters(): void {
    setSearchText('');
    setStatus(undefined);
    setTriageFilters({});
  }

  const supervisorActions = (
    <>
      <IconButton
        variant="header"
        icon="stats-chart"
        label="Overview"
        onPress={() => navigation.navigate('Overview')}
      />
      <IconButton
        showsLabel
        variant="header"
        icon="people"
        label="Team"
        onPress={() => navigation.navigate('Team')}
      />
    </>
  );
  const controls = (
    <>
      <NotificationPrompt />
      {availableScopes.length > 1 && (
        <SegmentedControl
          label="Ticket lists"
          options={availableScopes.map((value) => ({ value, label: SCOPE_LABELS[value] }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <View style={styles.chips}>
        <StatusFilter value={status} onChange={setStatus} />
        <ActiveFilters value={triageFilters} onChange={setTriageFilters} />
      </View>
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Tickets"
        overline={organisation?.name}
        actions={role === 'supervisor' && supervisorActions}
      >
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchField
              label="Search tickets"
              placeholder={isWide ? 'Number, title or place' : undefined}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <FilterButton
            activeCount={triageFilterCount}
            onPress={() => setIsFilterSheetOpen(true)}
          />
          {role === 'supervisor' && <ExportButton filters={filters} />}
        </View>
      </ScreenHeader>
      <TicketList
        filters={filters}
        controls={controls}
        emptyState={
          <NoTickets scope={scope} isFiltered={isFiltered} onClearFilters={clearFilters} />
        }
      />
      {isFilterSheetOpen && (
        <FilterSheet
          value={triageFilters}
          onChange={setTriageFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  // A chip's touch target extends beyond its outline by this much.
  chips: { marginTop: -spacing.xs },
});
