import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';
import { renderWithServices } from '@/dev/testing/renderWithServices';
import { useTicketList } from '@/hooks/tickets/useTicketList';

import { useUploadProgress } from './useUploadProgress';

jest.useFakeTimers();

function Progress({ attachmentId }: { attachmentId: string }) {
  return <Text>{useUploadProgress(attachmentId)}</Text>;
}

function TicketCount() {
  return <Text>{useTicketList({ scope: 'reported' }).tickets.length}</Text>;
}

it('renders only the uploading attachment when progress changes', async () => {
  const app = await HeadlessApp.start({ isOnline: false });
  const { api, services } = app;
  const [uploadingPhoto, waitingPhoto] = [app.storeMedia(), app.storeMedia()];
  await app.createTicket([uploadingPhoto, waitingPhoto]);
  app.kill();
  services.uploader.handleRequest = () => new Promise(() => undefined);
  const onUnrelatedRender = jest.fn();
  await renderWithServices(
    <>
      <Progress attachmentId={uploadingPhoto.id} />
      <Profiler id="unrelated" onRender={onUnrelatedRender}>
        <Progress attachmentId={waitingPhoto.id} />
        <TicketCount />
      </Profiler>
    </>,
    { api, services, isOnline: true },
  );
  await act(runPendingWork);
  onUnrelatedRender.mockClear();

  act(() => services.uploader.requests[0]?.onProgress?.(0.25));

  expect(screen.getByText('0.25')).toBeOnTheScreen();
  expect(onUnrelatedRender).not.toHaveBeenCalled();
});
