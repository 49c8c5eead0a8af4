import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { ROLE_LABELS } from '@/domain/labels';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';
import type { Member } from '@/types/models';

import { ROLE_OPTIONS } from './roleOptions';

interface MemberRowProps {
  member: Member;
  isCurrentUser: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: (member: Member) => void;
}

/** Consecutive rows form one card, since a virtualised list cannot wrap them in a `ListGroup`. */
export const MemberRow = memo(function MemberRow({
  member,
  isCurrentUser,
  isFirst,
  isLast,
  onPress,
}: MemberRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useScaledWidth() < sizes.narrowScreen;
  const name = isCurrentUser ? `${member.displayName} (you)` : member.displayName;
  const roleLabel = ROLE_LABELS[member.role];

  return (
    <Touchable
      aria-label={`${name}, ${roleLabel}, ${member.email}`}
      onPress={() => onPress(member)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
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
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  inlineBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  identity: { flexShrink: 1, maxWidth: '100%' },
}));
