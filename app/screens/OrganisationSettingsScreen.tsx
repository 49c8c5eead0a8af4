import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DetailsSection } from '@/components/organisation/DetailsSection';
import { TargetsSection } from '@/components/organisation/TargetsSection';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroupSkeleton } from '@/components/ui/ListGroupSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useOrganisation } from '@/hooks/organisation/useOrganisation';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useManualRefresh } from '@/hooks/ui/useManualRefresh';
import { getErrorMessage } from '@/services/api/errors';

export function OrganisationSettingsScreen({
  navigation,
}: RootScreenProps<'OrganisationSettings'>): ReactElement {
  const paddingBottom = useBottomPadding();
  const { data: organisation, error, refetch } = useOrganisation();
  const { isRefreshing, refresh } = useManualRefresh(refetch);

  const placeholder = error ? (
    <ErrorState
      title="Couldn’t load these settings"
      message={getErrorMessage(error)}
      onRetry={refresh}
    />
  ) : (
    <ListGroupSkeleton label="Loading settings" />
  );

  return (
    <Screen>
      <ScreenHeader title="Organisation" onBack={navigation.goBack} />
      <ScrollView
        tabIndex={0}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {organisation ? (
          <>
            <OfflineBanner message="Changing these settings needs a connection." />
            <RefreshErrorBanner
              title="Couldn’t update these settings"
              error={error}
              onRetry={refresh}
            />
            <DetailsSection organisation={organisation} />
            <TargetsSection organisation={organisation} />
          </>
        ) : (
          placeholder
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
});
