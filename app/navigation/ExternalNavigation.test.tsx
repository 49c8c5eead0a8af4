import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chooseMediaSource } from '@/dev/testing/attachments';
import { buildTicket } from '@/dev/testing/fixtures';
import { renderApp } from '@/dev/testing/renderApp';
import type { TestDevice } from '@/dev/testing/testDevice';
import type { PickedMedia } from '@/domain/attachments/media';

const photo: PickedMedia = { kind: 'photo', uri: 'file:///cache/pending.jpg' };

async function restartApp({ services, api }: TestDevice) {
  screen.unmount();
  await renderApp({ services, api });
}

async function restartDuringCapture(device: TestDevice, pendingResult: PickedMedia[]) {
  const { mediaPicker } = device.services;
  jest.spyOn(mediaPicker, 'takePhoto').mockReturnValueOnce(new Promise(jest.fn()));
  await chooseMediaSource('Take a photo');
  mediaPicker.pendingResult = pendingResult;
  await restartApp(device);
}

describe('a restart while the form’s camera is open', () => {
  async function startDraft() {
    const device = await renderApp({ tickets: [buildTicket()] });
    fireEvent.press(await screen.findByRole('button', { name: 'New ticket' }));
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Boiler 2 leak');
    return device;
  }

  it('reopens the form with its draft and the pending photo', async () => {
    await restartDuringCapture(await startDraft(), [photo]);

    expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Boiler 2 leak')).toBeOnTheScreen();
  });

  it.each(['Add photo or video', 'Submit'])('leaves %s enabled without a result', async (name) => {
    await restartDuringCapture(await startDraft(), []);

    await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  });

  it('starts on the ticket list the next time', async () => {
    const device = await startDraft();
    await restartDuringCapture(device, [photo]);
    await screen.findByRole('button', { name: 'Open photo 1' });

    await restartApp(device);

    await screen.findByText('Water leaking from ceiling');
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });
});

describe('a restart while a ticket’s camera is open', () => {
  it('uploads the pending photo to that ticket', async () => {
    const ticket = buildTicket();
    const device = await renderApp({ tickets: [ticket] });
    fireEvent.press(await screen.findByText(ticket.title));

    await restartDuringCapture(device, [photo]);

    await waitFor(() => expect(device.api.tickets.get(ticket.id)?.attachments).toHaveLength(1));
  });
});
