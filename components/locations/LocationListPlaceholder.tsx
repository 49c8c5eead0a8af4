import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroupSkeleton } from '@/components/ui/ListGroupSkeleton';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { LocationList } from '@/types/models';

interface LocationListPlaceholderProps {
  query: UseQueryResult<LocationList>;
  onAdd: () => void;
  onClearSearch: () => void;
}

export function LocationListPlaceholder({
  query,
  onAdd,
  onClearSearch,
}: LocationListPlaceholderProps): ReactElement {
  const isOnline = useIsOnline();
  if (query.isLoadingError) {
    return (
      <ErrorState
        title="Couldn’t load locations"
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (!query.data) {
    return <ListGroupSkeleton label="Loading locations" />;
  }
  if (query.data.items.length > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No locations match"
        message="Try fewer or shorter words."
        action={{ label: 'Show all locations', onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="location-outline"
      title="No locations yet"
      message="List your buildings and rooms. They’re suggested on new tickets, and each gets a QR label."
      action={isOnline ? { label: 'Add your first locations', onPress: onAdd } : undefined}
    />
  );
}
