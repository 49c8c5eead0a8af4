import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Divider } from '@/components/ui/Divider';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';
import { formatCount, ROLE_LABELS } from '@/domain/labels';
import { foldText, parseSearchTerms } from '@/domain/search';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAssignableMembers } from '@/hooks/organisation/useAssignableMembers';
import { getErrorMessage } from '@/services/api/errors';
import type { Member, Person } from '@/types/models';

const MIN_SEARCHABLE_COUNT = 9;

function describeWorkload({ role, activeTicketCount }: Member): string {
  const workload =
    activeTicketCount === 0 ? 'no active tickets' : formatCount(activeTicketCount, 'active ticket');
  return `${ROLE_LABELS[role]} · ${workload}`;
}

function filterByName(members: Member[], searchText: string): Member[] {
  const terms = parseSearchTerms(searchText);
  return members.filter(({ displayName }) =>
    terms.every((term) => foldText(displayName).includes(term)),
  );
}

export interface AssigneeListProps {
  selectedId: string | undefined;
  onSelect: (assignee: Person) => void;
}

export function AssigneeList({ selectedId, onSelect }: AssigneeListProps): ReactElement {
  const user = useCurrentUser();
  const { data: members, error, refetch } = useAssignableMembers();
  const [searchText, setSearchText] = useState('');

  if (!members && error) {
    return (
      <ScrollView>
        <ErrorState
          title="Couldn’t load your team"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      </ScrollView>
    );
  }
  if (!members) {
    return (
      <SkeletonGroup label="Loading your team" style={styles.inset}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={48} borderRadius={radius.tile} />
        ))}
      </SkeletonGroup>
    );
  }

  function renderMember({ item: member }: { item: Member }): ReactElement {
    const { id, displayName } = member;
    return (
      <ListRow
        role="radio"
        aria-checked={id === selectedId}
        title={id === user.id ? `${displayName} (you)` : displayName}
        subtitle={describeWorkload(member)}
        leading={<Avatar name={displayName} />}
        trailing={id === selectedId && <Icon name="checkmark-circle" color="accent" size={24} />}
        onPress={() => onSelect({ id, displayName })}
      />
    );
  }

  return (
    <>
      {error && (
        <AppText variant="caption" color="warning" style={styles.inset}>
          Showing the list saved on this phone.
        </AppText>
      )}
      {members.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.inset}>
          <SearchField
            variant="surface"
            label="Search by name"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        data={filterByName(members, searchText)}
        renderItem={renderMember}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.noMatch}>
            No technician or supervisor has that name.
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.sm },
  noMatch: { padding: spacing.xl },
});
