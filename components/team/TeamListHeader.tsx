import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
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
  const isOnline = useIsOnline();
  return (
    <View style={styles.header}>
      <OfflineBanner message="Searching or changing the team needs a connection." />
      {isOnline && error && (
        <Banner
          tone="error"
          title="Couldn’t refresh the team"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {!isSearching && !!organisation?.inviteCode && (
        <InviteCard organisationName={organisation.name} inviteCode={organisation.inviteCode} />
      )}
      <SectionLabel>Members</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
