import { screen, waitFor } from '@testing-library/react-native';

import { chooseMediaSource } from '@/dev/testing/attachments';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import type { TestDeviceOptions } from '@/dev/testing/testDevice';
import { fillTicketForm, openTicketForm } from '@/dev/testing/ticketScreens';

async function renderForm(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await openTicketForm();
  return app;
}

describe('submit', () => {
  it('sends the trimmed values with medium priority, and opens the ticket', async () => {
    const { api } = await renderForm();
    await fillTicketForm('  Boiler 2 leak ');

    await pressButton('Submit');

    expect(await screen.findByText('Ticket #1')).toBeVisible();
    expect([...api.tickets.values()]).toMatchObject([
      {
        title: 'Boiler 2 leak',
        category: 'plumbing',
        location: 'Plant room',
        priority: 'medium',
        source: 'form',
      },
    ]);
  });

  it('names each missing field', async () => {
    await renderForm();

    await pressButton('Submit');

    for (const message of [
      'Say what’s wrong in a few words',
      'Choose a category',
      'Say where it is',
    ]) {
      expect(await screen.findByText(message)).toBeVisible();
    }
  });

  it('refuses a title over the limit without truncating it', async () => {
    const title = 'a'.repeat(85);
    await renderForm();
    await fillTicketForm(title);

    await pressButton('Submit');

    expect(await screen.findByText('Use at most 80 characters. This has 85.')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  });

  it('keeps the form usable when the phone cannot save', async () => {
    const { services } = await renderForm();
    await fillTicketForm('Boiler 2 leak');
    const connection = await services.database.openConnection();
    await connection.execAsync('PRAGMA query_only = ON');

    await pressButton('Submit');

    expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler 2 leak');
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });
});

describe('draft', () => {
  it('is restored after a restart', async () => {
    const { services, api, unmount } = await renderForm();
    await fillTicketForm('Boiler 2 leak');
    unmount();

    await renderForm({ services, api });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler 2 leak');
    expect(screen.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
  });

  it('is deleted by a submit', async () => {
    await renderForm();
    await fillTicketForm();
    await pressButton('Submit');
    await pressButton('Back');

    await openTicketForm();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('is deleted by a confirmed Discard', async () => {
    await renderForm();
    await fillTicketForm();
    await pressButton('Close');
    await openTicketForm();

    await pressButton('Discard');
    await pressButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
    await pressButton('Close');
    await openTicketForm();
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

it('asks before closing while a photo is being added', async () => {
  const { services } = await renderForm();
  services.jpegEncoder.encodePhoto = () => new Promise(() => undefined);
  await chooseMediaSource('Take a photo');

  await pressButton('Close');

  expect(await screen.findByText('Still adding a photo or video')).toBeOnTheScreen();
});
