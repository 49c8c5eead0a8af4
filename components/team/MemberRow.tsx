import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ListGroupItem, type GroupPosition } from '@/components/ui/ListGroupItem';
import { sizes, spacing } from '@/constants/theme';
import { ROLE_LABELS } from '@/domain/labels';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';
import type { Member } from '@/types/models';

import { ROLE_OPTIONS } from './roleOptions';

interface MemberRowProps extends GroupPosition {
  member: Member;
  isCurrentUser: boolean;
  onPress: (member: Member) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  isCurrentUser,
  onPress,
  ...position
}: MemberRowProps): ReactElement {
  const isNarrow = useScaledWidth() < sizes.narrowScreen;
  const name = isCurrentUser ? `${member.displayName} (you)` : member.displayName;
  const roleLabel = ROLE_LABELS[member.role];

  return (
    <ListGroupItem
      aria-label={`${name}, ${roleLabel}, ${member.email}`}
      onPress={() => onPress(member)}
      {...position}
    >
      <Avatar name={member.displayName} />
      <View style={isNarrow ? styles.stackedBody : styles.inlineBody}>
        <View style={styles.identity}>
          <AppText weight="medium" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {member.email}
          </AppText>
        </View>
        <Chip
          label={roleLabel}
          color={ROLE_OPTIONS[member.role].color}
          trailingIcon="chevron-down"
        />
      </View>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  inlineBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  identity: { flexShrink: 1, maxWidth: '100%' },
});
