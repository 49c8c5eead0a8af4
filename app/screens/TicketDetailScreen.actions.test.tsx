import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeApi } from '@/dev/testing/FakeApi';
import { buildTicket, buildUser } from '@/dev/testing/fixtures';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { setAppState, startTestDevice } from '@/dev/testing/testDevice';
import { renderTicketDetail } from '@/dev/testing/ticketScreens';
import type { Member, TicketEvent } from '@/types/models';

const technician: Member = {
  id: 'mika',
  email: 'mika@example.com',
  displayName: 'Mika Kowalski',
  role: 'technician',
  activeTicketCount: 3,
};

async function expectLastEvent(api: FakeApi, expected: Partial<TicketEvent>) {
  await waitFor(() => expect([...api.tickets.values()][0]?.events.at(-1)).toMatchObject(expected));
}

describe('comments', () => {
  it('sends a comment', async () => {
    const { api } = await renderTicketDetail(buildTicket());
    await pressButton('Comment');
    await fillFields({ Comment: ' Water is off ' });

    await pressButton('Send');

    await expectLastEvent(api, { type: 'comment', text: 'Water is off' });
  });

  it('asks before it discards typed text', async () => {
    await renderTicketDetail(buildTicket());
    await pressButton('Comment');
    await fillFields({ Comment: 'Water is off' });

    await pressButton('Dismiss');
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Water is off');
  });

  it('keeps typed text when the ticket stops being visible', async () => {
    const { api } = await renderTicketDetail(buildTicket());
    await pressButton('Comment');
    await fillFields({ Comment: 'Water is off' });
    api.tickets.clear();

    await act(async () => setAppState('background'));
    await act(async () => setAppState('active'));

    await screen.findByText('This ticket isn’t available', { includeHiddenElements: true });
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Water is off');
  });
});

describe('status changes', () => {
  it('lets the assignee start work in one tap', async () => {
    const { api } = await renderTicketDetail(buildTicket({ assignee: buildUser() }));

    await pressButton('Start work');

    await expectLastEvent(api, { fromValue: 'open', toValue: 'in_progress' });
  });

  it.each([
    ['Resolve', 'in_progress', 'resolved'],
    ['Close ticket', 'resolved', 'closed'],
  ] as const)('confirms "%s" without a comment', async (label, fromValue, toValue) => {
    const { api } = await renderTicketDetail(
      buildTicket({ status: fromValue, assignee: buildUser() }),
    );
    await pressButton(label);

    await pressButton(label);

    await expectLastEvent(api, { fromValue, toValue, text: undefined });
  });

  it('refuses to reopen without a comment', async () => {
    await renderTicketDetail(buildTicket({ status: 'resolved', assignee: technician }));
    await pressButton('Reopen');

    await pressButton('Reopen');

    expect(await screen.findByText('Write a comment first')).toBeVisible();
  });

  it('lets a supervisor close an open ticket with a reason', async () => {
    const { api } = await renderTicketDetail(buildTicket(), { role: 'supervisor' });
    await pressButton('More actions');
    await pressButton('Close without a fix');
    await fillFields({ Comment: 'Duplicate of #141' });

    await pressButton('Close ticket');

    await expectLastEvent(api, { fromValue: 'open', toValue: 'closed', text: 'Duplicate of #141' });
  });

  it('offers no action on a closed ticket', async () => {
    await renderTicketDetail(buildTicket({ status: 'closed' }), { role: 'supervisor' });

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});

describe('editing', () => {
  it('lets the author correct an open, unassigned ticket', async () => {
    await renderTicketDetail(buildTicket());
    await pressButton('More actions');
    await pressButton('Edit');
    await fillFields({ Title: 'Burst pipe' });

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Burst pipe' })).toBeVisible();
  });
});

describe('triage', () => {
  async function renderAsSupervisor(members: Member[]) {
    const { services, api } = await startTestDevice({ role: 'supervisor' });
    api.mock
      .onGet('/members')
      .reply(({ params }) => [
        200,
        params.cursor
          ? { items: members.slice(25) }
          : { items: members.slice(0, 25), nextCursor: 'second-page' },
      ]);
    return renderTicketDetail(buildTicket(), { services, api });
  }

  it('changes the priority', async () => {
    const { api } = await renderAsSupervisor([]);
    await pressButton(/Priority/);

    await pressControl('radio', 'Urgent');

    await expectLastEvent(api, { type: 'priority_changed', toValue: 'urgent' });
  });

  it('shows the active ticket count of each assignable member', async () => {
    await renderAsSupervisor([technician]);

    await pressButton('Assign');

    expect(await screen.findByText('Technician · 3 active tickets')).toBeVisible();
  });

  it('assigns offline without the sheet having been opened before', async () => {
    const { api } = await renderAsSupervisor([technician]);
    await act(async () => api.setOnline(false));
    await pressButton('Assign');

    await pressControl('radio', /Mika Kowalski/);

    expect(await screen.findByText('Dana Okafor assigned Mika Kowalski')).toBeVisible();
  });

  it('finds a member beyond the first page, ignoring case and accents', async () => {
    const firstPage = Array.from({ length: 25 }, (_, index) => ({ ...technician, id: `${index}` }));
    await renderAsSupervisor([...firstPage, { ...technician, displayName: 'Zoë Müller' }]);
    await pressButton('Assign');

    await fillFields({ 'Search by name': 'ZOE' });

    expect(await screen.findByRole('radio')).toHaveTextContent(/Zoë Müller/);
  });
});
