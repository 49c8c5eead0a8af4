import { act, screen } from '@testing-library/react-native';

import { TicketSummaryCard } from '@/components/tickets/detail/TicketSummaryCard';
import { buildOrganisation, buildTicket, buildTicketEvent } from '@/dev/testing/fixtures';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { startTestDevice } from '@/dev/testing/testDevice';
import { fillTicketForm, openTicketForm, renderTicketDetail } from '@/dev/testing/ticketScreens';

describe('content', () => {
  it('shows the fields, progress and timeline', async () => {
    const assignee = { id: 'mika', displayName: 'Mika Kowalski' };
    const ticket = buildTicket({ status: 'in_progress', source: 'ai_chat', assignee });

    await renderTicketDetail(ticket);

    expect(screen.getByRole('progressbar', { name: 'Status: In-Progress' })).toBeVisible();
    for (const text of [
      'Ticket #142',
      ticket.description,
      ticket.location,
      'Plumbing',
      'Mika Kowalski',
      'Dana Okafor reported this',
      'Quick chat',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('says by how much a ticket is overdue', async () => {
    const dueAt = new Date(Date.now() - 26.5 * 3_600_000).toISOString();

    await renderTicketDetail(buildTicket({ dueAt }));

    expect(screen.getByText('Overdue by 1 d 2 h')).toBeVisible();
  });

  it('is not rendered again when a sheet opens', async () => {
    await renderTicketDetail(buildTicket());
    const getCardProps = () => screen.UNSAFE_getByType(TicketSummaryCard).props;
    const initialProps = getCardProps();

    await pressButton('Comment');

    expect(getCardProps()).toBe(initialProps);
  });

  it('collapses the earlier events of a long timeline until they are requested', async () => {
    const events = Array.from({ length: 200 }, (_, index) =>
      buildTicketEvent({ type: 'comment', text: `Update ${index + 1}` }),
    );
    await renderTicketDetail(buildTicket({ events }));
    expect(screen.queryByText('Update 1')).toBeNull();

    await pressButton('Show 185 earlier updates');

    expect(await screen.findByText('Update 1')).toBeVisible();
  });
});

describe('an unsent urgent ticket', () => {
  async function reportOffline(emergencyNumber?: string) {
    const { services, api } = await startTestDevice();
    api.organisation = buildOrganisation({ emergencyNumber });
    await renderApp({ services, api });
    await screen.findByText(api.organisation.name);
    await act(async () => api.setOnline(false));
    await openTicketForm();
    await fillTicketForm();
    await pressControl('radio', 'Urgent');
    await pressButton('Submit');
    await screen.findByText('Nobody has been told yet');
    return { services, api };
  }

  it('dials the emergency number', async () => {
    const { services } = await reportOffline('2222');

    await pressButton('Call 2222');

    expect(services.dialer.dialledNumbers).toEqual(['2222']);
  });

  it('gives the number when the device cannot call', async () => {
    const { services } = await reportOffline('2222');
    jest.spyOn(services.dialer, 'dialNumber').mockRejectedValue(new Error('No handler for tel:'));

    await pressButton('Call 2222');

    expect(await screen.findByText(/Dial 2222 from a phone/)).toBeVisible();
  });

  it('offers no call without an emergency number', async () => {
    await reportOffline();

    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  it('loses its notice once it has synced', async () => {
    const { api } = await reportOffline();

    await act(async () => api.setOnline(true));

    await screen.findByText('Ticket #1');
    expect(screen.queryByText('Nobody has been told yet')).toBeNull();
  });
});
