import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildErrorReply } from '@/dev/testing/fakeReplies';
import { createTicket } from '@/dev/testing/fakeTicketRoutes';
import { buildTicket } from '@/dev/testing/fixtures';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { setAppState } from '@/dev/testing/testDevice';
import { fillTicketForm, openTicketForm } from '@/dev/testing/ticketScreens';

import { StatusChip } from '../StatusChip';

async function returnToForeground() {
  await act(async () => setAppState('background'));
  await act(async () => setAppState('active'));
}

describe('an unchanged row', () => {
  const unchangedTicket = buildTicket({ title: 'Burst pipe' });
  const otherTicket = buildTicket({ title: 'Broken blind' });

  /** Each render of a row creates a new props object for its chip. */
  function getChipProps() {
    const row = screen.getByRole('button', { name: /^Burst pipe/ });
    return within(row).UNSAFE_getByType(StatusChip).props;
  }

  async function renderList() {
    const app = await renderApp({ tickets: [unchangedTicket, otherTicket] });
    await screen.findByText('Burst pipe');
    await screen.findByText('Broken blind');
    return app;
  }

  it('is not re-rendered by a keystroke or its search results', async () => {
    const { api } = await renderList();
    const initialProps = getChipProps();

    await fillFields({ 'Search tickets': 'b' });
    await waitFor(() => expect(api.mock.history.get.at(-1)?.params?.q).toBe('b'));

    expect(getChipProps()).toBe(initialProps);
  });

  it('is not re-rendered by a refetch that changes another ticket', async () => {
    const { api } = await renderList();
    const initialProps = getChipProps();
    api.tickets.set(otherTicket.id, {
      ...otherTicket,
      title: 'Torn blind',
      updatedAt: new Date().toISOString(),
    });

    await returnToForeground();
    await screen.findByText('Torn blind');

    expect(getChipProps()).toBe(initialProps);
  });
});

it('sends a ticket that failed five times on Retry', async () => {
  const { api, user } = await renderApp();
  api.mock.onPost('/tickets').reply(() => buildErrorReply(503, 'unavailable'));
  await openTicketForm();
  await fillTicketForm();
  await pressButton('Submit');
  await pressButton('Back');
  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await returnToForeground();
  }
  await screen.findByText('Failed to send. Still saved here.');
  api.mock.onPost('/tickets').reply(({ data }) => createTicket(api, user, JSON.parse(data)));

  await pressButton('Retry');

  expect(await screen.findByText('#1')).toBeVisible();
});
