import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import type { Organisation } from '@/types/models';

import { InviteCard } from './InviteCard';

interface TeamListHeaderProps {
  organisation: Organisation | undefined;
  isSearching: boolean;
  /** The failure of a refresh that left cached content on screen. */
  error: Error | null;
  onRetry: () => void;
}

export function TeamListHeader({
  organisation,
  isSearching,
  error,
  onRetry,
}: TeamListHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <OfflineBanner message="Searching or changing the team needs a connection." />
      <RefreshErrorBanner title="Couldn’t update the team" error={error} onRetry={onRetry} />
      {!isSearching && !!organisation?.inviteCode && (
        <InviteCard organisationName={organisation.name} inviteCode={organisation.inviteCode} />
      )}
      {!isSearching && <SectionLabel>Members</SectionLabel>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
