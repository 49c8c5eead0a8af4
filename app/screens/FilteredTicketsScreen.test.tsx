import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { buildTicket, buildUser } from '@/dev/testing/fixtures';
import { renderWithServices } from '@/dev/testing/renderWithServices';

import { FilteredTicketsScreen } from './FilteredTicketsScreen';

function UnassignedTickets() {
  const navigation = useNavigation<RootScreenProps<'FilteredTickets'>['navigation']>();
  const params = { title: 'Unassigned', filters: { scope: 'all', unassigned: true } } as const;
  return (
    <FilteredTicketsScreen
      navigation={navigation}
      route={{ key: 'subject', name: 'FilteredTickets', params }}
    />
  );
}

it('lists the tickets that match its filters', async () => {
  const tickets = [
    buildTicket({ title: 'Burst pipe' }),
    buildTicket({ title: 'Broken blind', assignee: buildUser() }),
  ];

  await renderWithServices(<UnassignedTickets />, { role: 'supervisor', tickets });

  expect(await screen.findByText('Burst pipe')).toBeVisible();
  expect(screen.queryByText('Broken blind')).toBeNull();
});

it('says when no ticket matches', async () => {
  await renderWithServices(<UnassignedTickets />, { role: 'supervisor' });

  expect(await screen.findByText('No tickets here right now')).toBeVisible();
});
