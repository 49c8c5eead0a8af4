import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { sizes, spacing, type ColorName } from '@/constants/theme';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';
import type { Statistics } from '@/types/models';

interface CountCard {
  field: Extract<keyof Statistics, `${string}Count`>;
  title: string;
  icon: IconName;
  color: ColorName;
  filters: TicketFilters;
}

const COUNT_CARDS: CountCard[] = [
  {
    field: 'unassignedCount',
    title: 'Unassigned',
    icon: 'person-add',
    color: 'open',
    filters: { scope: 'all', unassigned: true },
  },
  {
    field: 'overdueCount',
    title: 'Overdue',
    icon: 'alarm',
    color: 'error',
    filters: { scope: 'all', overdue: true },
  },
  {
    field: 'inProgressCount',
    title: 'In-Progress',
    icon: 'construct',
    color: 'in_progress',
    filters: { scope: 'all', status: 'in_progress' },
  },
  {
    field: 'resolvedCount',
    title: 'To close',
    icon: 'checkmark-circle',
    color: 'resolved',
    filters: { scope: 'all', status: 'resolved' },
  },
];

export function CountCards({ statistics }: { statistics: Statistics }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useScaledWidth() < sizes.narrowScreen;
  return (
    <View style={styles.grid}>
      {COUNT_CARDS.map(({ field, title, icon, color, filters }) => (
        <Card
          key={field}
          aria-label={`${title}: ${statistics[field]}`}
          onPress={() => navigation.navigate('FilteredTickets', { title, filters })}
          style={[styles.card, isNarrow && styles.narrowCard]}
        >
          <IconTile icon={icon} color={color} size={isNarrow ? 30 : 40} />
          <View style={styles.texts}>
            <AppText variant="title">{statistics[field]}</AppText>
            <AppText variant="caption" color="textSecondary">
              {title}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    minWidth: '47%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  narrowCard: { gap: spacing.sm, paddingRight: spacing.xs },
  texts: { flexShrink: 1 },
});
