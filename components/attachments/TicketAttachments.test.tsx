import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { chooseMediaSource } from '@/dev/testing/attachments';
import { buildAttachment, buildTicket } from '@/dev/testing/fixtures';
import { pressButton } from '@/dev/testing/interactions';
import { renderWithServices } from '@/dev/testing/renderWithServices';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useTicket } from '@/hooks/tickets/useTicket';
import type { Attachment } from '@/types/models';

import { TicketAttachments } from './TicketAttachments';

function LoadedAttachments({ ticketId, dataSaver }: { ticketId: string; dataSaver: boolean }) {
  const { ticket } = useTicket(ticketId);
  const { updatePreferences } = usePreferences();
  useEffect(() => updatePreferences({ dataSaver }), [dataSaver, updatePreferences]);
  return (
    ticket && <TicketAttachments ticketId={ticketId} attachments={ticket.attachments} canAdd />
  );
}

async function renderAttachments({ attachments = [] as Attachment[], dataSaver = false } = {}) {
  const ticket = buildTicket({ attachments });
  const element = <LoadedAttachments ticketId={ticket.id} dataSaver={dataSaver} />;
  const { api, services } = await renderWithServices(element, { tickets: [ticket] });
  await findButton('Add photo or video');
  return { api, services, getUploads: () => api.tickets.get(ticket.id)?.attachments };
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

it('uploads an added photo', async () => {
  const { getUploads } = await renderAttachments();

  await chooseMediaSource('Take a photo');

  await waitFor(() => expect(getUploads()).toHaveLength(1));
});

it('offers no removal of an uploaded attachment', async () => {
  await renderAttachments({ attachments: [buildAttachment()] });

  expect(screen.queryByRole('button', { name: 'Remove photo 1' })).not.toBeOnTheScreen();
});

it('deletes the file of a pending photo that is removed', async () => {
  const { api, services } = await renderAttachments();
  await act(async () => api.setOnline(false));
  await chooseMediaSource('Take a photo');
  await findButton('Open photo 1, pending');

  await pressButton('Remove photo 1');
  await pressButton('Remove');

  await waitFor(() => expect(services.fileStore.files.size).toBe(0));
});

it('shows the progress of an upload', async () => {
  const { uploader } = (await renderAttachments()).services;
  uploader.handleRequest = ({ onProgress }) => new Promise(() => onProgress?.(0.29));

  await chooseMediaSource('Take a photo');

  expect(await screen.findByText('29%')).toBeOnTheScreen();
});

it('shows a video as waiting for Wi-Fi with Data saver on', async () => {
  const { connectivity, mediaPicker } = (await renderAttachments({ dataSaver: true })).services;
  await act(async () => connectivity.setState({ isWifi: false }));
  mediaPicker.result = [{ kind: 'video', uri: 'file:///cache/a.mp4', durationMs: 12_000 }];

  await chooseMediaSource('Choose from gallery');

  expect(await findButton('Open video 1, waiting for Wi-Fi')).toBeOnTheScreen();
});

describe('a rejected upload', () => {
  async function rejectUpload() {
    const view = await renderAttachments();
    const body = JSON.stringify({ code: 'too_large', message: 'That photo is too large' });
    jest
      .spyOn(view.services.uploader, 'handleRequest')
      .mockResolvedValueOnce({ status: 413, body });
    await chooseMediaSource('Take a photo');
    await screen.findByText('Photo 1 failed to send');
    return view;
  }

  it('shows the server’s reason', async () => {
    await rejectUpload();

    expect(screen.getByText('That photo is too large')).toBeOnTheScreen();
  });

  it('uploads on Retry', async () => {
    const { getUploads } = await rejectUpload();

    await pressButton('Retry');

    await waitFor(() => expect(getUploads()).toHaveLength(1));
  });
});
