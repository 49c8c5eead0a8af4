import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { MemberActions, type MemberStep } from '@/components/team/MemberActions';
import { MemberListStatus } from '@/components/team/MemberListStatus';
import { MemberRow } from '@/components/team/MemberRow';
import { TeamListHeader } from '@/components/team/TeamListHeader';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/labels';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useMembers } from '@/hooks/organisation/useMembers';
import { useOrganisation } from '@/hooks/organisation/useOrganisation';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { useManualRefresh } from '@/hooks/ui/useManualRefresh';
import { useTabBarInset } from '@/hooks/ui/useTabBarInset';
import type { Member } from '@/types/models';

const SEARCH_DEBOUNCE_MS = 250;

export function TeamScreen({ navigation }: RootScreenProps<'Team'>): ReactElement {
  const user = useCurrentUser();
  const paddingBottom = useTabBarInset();
  const [searchText, setSearchText] = useState('');
  const [memberStep, setMemberStep] = useState<MemberStep>();
  const q = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const organisationQuery = useOrganisation();
  const membersQuery = useMembers(q);
  const pages = membersQuery.data?.pages;
  const members = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const countLabel = pages?.[0] && formatCount(pages[0].totalCount, q ? 'result' : 'member');

  const openMemberMenu = useCallback(
    (member: Member) => setMemberStep({ name: 'menu', member }),
    [],
  );

  // Another supervisor may have replaced the invite code since it was cached.
  const { refetch: refetchOrganisation } = organisationQuery;
  useEffect(() => {
    void refetchOrganisation({ cancelRefetch: false });
  }, [refetchOrganisation]);

  const { isRefreshing, refresh: refreshTeam } = useManualRefresh(() =>
    Promise.all([refetchOrganisation(), membersQuery.refetch()]),
  );

  return (
    <Screen>
      <ScreenHeader
        title="Team"
        subtitle={[organisationQuery.data?.name, countLabel].filter(Boolean).join(' · ')}
        onBack={navigation.goBack}
      >
        <SearchField
          label="Search name or e-mail"
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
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
            isSearching={q !== ''}
            error={membersQuery.isRefetchError ? membersQuery.error : organisationQuery.error}
            onRetry={refreshTeam}
          />
        }
        ListFooterComponent={
          <MemberListStatus query={membersQuery} onClearSearch={() => setSearchText('')} />
        }
        ListFooterComponentStyle={members.length > 0 && styles.footer}
        onEndReached={() => {
          if (membersQuery.hasNextPage && !membersQuery.isFetchingNextPage) {
            void membersQuery.fetchNextPage();
          }
        }}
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
