import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { buildTicketValues } from '@/dev/testing/fixtures';
import { pressButton } from '@/dev/testing/interactions';
import { renderWithServices } from '@/dev/testing/renderWithServices';
import { EMPTY_DRAFT, type IncomingValues, type TicketDraft } from '@/domain/tickets/ticketDraft';

import { TicketForm } from './TicketForm';

function Subject({ values, draft }: { values: IncomingValues; draft?: Partial<TicketDraft> }) {
  const [incomingValues, setIncomingValues] = useState<IncomingValues | undefined>(values);
  return (
    <TicketForm
      initialDraft={{ baseValues: EMPTY_DRAFT, storedDraft: draft && { ...EMPTY_DRAFT, ...draft } }}
      incomingValues={incomingValues}
      onIncomingValuesHandled={() => setIncomingValues(undefined)}
      onSubmitted={jest.fn()}
    />
  );
}

describe('a prefill from the chat', () => {
  const prefill = buildTicketValues({ source: 'ai_chat' });

  it('is submitted with its source', async () => {
    const { api } = await renderWithServices(<Subject values={{ prefill }} />);

    await pressButton('Submit');

    await waitFor(() => expect([...api.tickets.values()]).toMatchObject([prefill]));
  });

  it.each([
    ['Replace', prefill.title],
    ['Keep draft', 'Broken blind'],
  ])('asks about an unsent draft, and "%s" leaves the title "%s"', async (choice, expected) => {
    await renderWithServices(<Subject values={{ prefill }} draft={{ title: 'Broken blind' }} />);

    await pressButton(choice);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(expected);
  });
});

describe('a location from a link', () => {
  const values = { location: 'Room 204' };

  it('completes a draft that has none', async () => {
    await renderWithServices(<Subject values={values} draft={{ title: 'Broken blind' }} />);

    expect(await screen.findByLabelText('Location')).toHaveDisplayValue('Room 204');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Broken blind');
  });

  it.each([
    ['Replace', 'Room 204'],
    ['Keep draft', 'Library'],
  ])('asks about a typed location, and "%s" leaves "%s"', async (choice, expected) => {
    await renderWithServices(<Subject values={values} draft={{ location: 'Library' }} />);

    await pressButton(choice);

    expect(screen.getByLabelText('Location')).toHaveDisplayValue(expected);
  });
});
