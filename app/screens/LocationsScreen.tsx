import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { AddLocationsSheet } from '@/components/locations/AddLocationsSheet';
import { LocationActions } from '@/components/locations/LocationActions';
import { LocationListPlaceholder } from '@/components/locations/LocationListPlaceholder';
import { LocationRow } from '@/components/locations/LocationRow';
import { SelectionBar } from '@/components/locations/SelectionBar';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { searchLocations } from '@/domain/locations/locationSearch';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useLocations } from '@/hooks/locations/useLocations';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useManualRefresh } from '@/hooks/ui/useManualRefresh';
import { useSelection } from '@/hooks/ui/useSelection';
import type { Location } from '@/types/models';

/** Another supervisor may have changed the list since it was cached. */
const STALE_TIME_MS = 0;

export function LocationsScreen({ navigation }: RootScreenProps<'Locations'>): ReactElement {
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const query = useLocations(STALE_TIME_MS);
  const { isRefreshing, refresh } = useManualRefresh(query.refetch);
  const { selectedIds, toggleId, replaceIds } = useSelection();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const locations = query.data?.items;
  const listedLocations = useMemo(
    () => searchLocations(locations ?? [], searchText),
    [locations, searchText],
  );
  const selectedLocations = locations?.filter(({ id }) => selectedIds.has(id)) ?? [];
  const startAdding = (): void => setIsAdding(true);
  const clearSearch = (): void => setSearchText('');

  const listRef = useRef<FlashListRef<Location>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [searchText]);

  const listHeader = (
    <View style={styles.listHeader}>
      <OfflineBanner message="Adding or deleting locations needs a connection." />
      {locations && (
        <RefreshErrorBanner
          title="Couldn’t update the list"
          error={query.error}
          onRetry={refresh}
        />
      )}
      {listedLocations.length > 0 && (
        <SelectionBar
          listedCount={listedLocations.length}
          selectedCount={selectedLocations.length}
          onSelectAll={() => replaceIds(listedLocations.map(({ id }) => id))}
          onDeselectAll={() => replaceIds([])}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Locations"
        onBack={navigation.goBack}
        actions={
          <IconButton
            variant="header"
            icon="add"
            label="Add locations"
            disabled={!isOnline}
            onPress={startAdding}
          />
        }
      >
        {locations?.length !== 0 && (
          <SearchField label="Search locations" value={searchText} onChangeText={setSearchText} />
        )}
      </ScreenHeader>
      <FlashList
        ref={listRef}
        data={listedLocations}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <LocationRow
            location={item}
            isSelected={selectedIds.has(item.id)}
            isFirst={index === 0}
            isLast={index === listedLocations.length - 1}
            onToggle={toggleId}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <LocationListPlaceholder query={query} onAdd={startAdding} onClearSearch={clearSearch} />
        }
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
      <LocationActions listedLocations={listedLocations} selectedLocations={selectedLocations} />
      <AddLocationsSheet
        visible={isAdding}
        onAdded={clearSearch}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md, paddingVertical: spacing.md } });
