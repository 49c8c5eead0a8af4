import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { MemberActions, type MemberStep } from '@/components/team/MemberActions';
import { MemberListStatus } from '@/components/team/MemberListStatus';
import { MemberRow } from '@/components/team/MemberRow';
import { TeamHeader } from '@/components/team/TeamHeader';
import { TeamListHeader } from '@/components/team/TeamListHeader';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/labels';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useMembers } from '@/hooks/organisation/useMembers';
import { useOrganisation } from '@/hooks/organisation/useOrganisation';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { useManualRefresh } from '@/hooks/ui/useManualRefresh';
import type { Member } from '@/types/models';

/** Another supervisor may have replaced the invite code since it was cached. */
const ORGANISATION_STALE_TIME_MS = 0;

export function TeamScreen({ navigation }: RootScreenProps<'Team'>): ReactElement {
  const user = useCurrentUser();
  const paddingBottom = useBottomPadding();
  const [searchText, setSearchText] = useState('');
  const [memberStep, setMemberStep] = useState<MemberStep>();
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const organisationQuery = useOrganisation(ORGANISATION_STALE_TIME_MS);
  const membersQuery = useMembers(searchQuery);
  const pages = membersQuery.data?.pages;
  const members = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const countLabel =
    pages?.[0] && formatCount(pages[0].totalCount, searchQuery ? 'result' : 'member');

  const openMemberMenu = useCallback(
    (member: Member) => setMemberStep({ name: 'menu', member }),
    [],
  );

  const { isRefreshing, refresh: refreshTeam } = useManualRefresh(() =>
    Promise.all([organisationQuery.refetch(), membersQuery.refetch()]),
  );

  function loadNextPage(): void {
    if (membersQuery.hasNextPage && !membersQuery.isFetchingNextPage) {
      void membersQuery.fetchNextPage();
    }
  }

  return (
    <Screen>
      <TeamHeader
        subtitle={[countLabel, organisationQuery.data?.name].filter(Boolean).join(' · ')}
        searchText={searchText}
        onChangeSearchText={setSearchText}
        onBack={navigation.goBack}
      />
      <FlashList
        data={members}
        keyExtractor={(member) => member.id}
        renderItem={({ item, index }) => (
          <MemberRow
            member={item}
            isCurrentUser={item.id === user.id}
            isFirst={index === 0}
            isLast={index === members.length - 1}
            onPress={openMemberMenu}
          />
        )}
        ListHeaderComponent={
          <TeamListHeader
            organisation={organisationQuery.data}
            isSearching={searchQuery !== ''}
            error={membersQuery.isRefetchError ? membersQuery.error : organisationQuery.error}
            onRetry={refreshTeam}
          />
        }
        ListFooterComponent={
          <MemberListStatus query={membersQuery} onClearSearch={() => setSearchText('')} />
        }
        ListFooterComponentStyle={members.length > 0 && styles.footer}
        onEndReached={loadNextPage}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshTeam} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
      <MemberActions step={memberStep} onStepChange={setMemberStep} />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
