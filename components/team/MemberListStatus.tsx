import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { MembersQuery } from '@/hooks/organisation/useMembers';
import { getErrorMessage } from '@/services/api/errors';

import { MemberSkeleton } from './MemberSkeleton';

interface MemberListStatusProps {
  query: MembersQuery;
  onClearSearch: () => void;
}

/** The loading, error or no-matches state that follows the loaded rows. */
export function MemberListStatus({
  query,
  onClearSearch,
}: MemberListStatusProps): ReactElement | null {
  if (query.isPending) {
    return <MemberSkeleton rowCount={4} />;
  }
  if (query.isFetchingNextPage) {
    return <MemberSkeleton rowCount={1} />;
  }
  if (query.isLoadingError) {
    return (
      <ErrorState
        title="Couldn’t load the members"
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Banner
        tone="error"
        title="Couldn’t load more members"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: query.fetchNextPage }}
      />
    );
  }
  if (query.data.pages[0]?.totalCount === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No members match"
        message="Try another name or e-mail address."
        action={{ label: 'Show everyone', onPress: onClearSearch }}
      />
    );
  }
  return null;
}
