import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildTicket } from '@/dev/testing/fixtures';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import type { DraftReply } from '@/types/models';

const MESSAGE = 'water leaking from ceiling in room 204';
const OFFLINE_MESSAGE = 'Assistant needs a connection – use the form';
const DRAFT_REPLY: DraftReply = {
  title: 'Water leaking from ceiling',
  category: 'plumbing',
  priority: 'high',
  location: 'Room 204',
  followUp: 'Is the water near any lights or sockets?',
  remainingMessageCount: 29,
};

/** Opens Quick chat, where the server gives each of `responses` once, in order. */
async function openChat(...responses: [status: number, body: object][]) {
  const app = await renderApp({ tickets: [buildTicket()] });
  responses.forEach(([status, body]) => app.api.mock.onPost('/ai/draft').replyOnce(status, body));
  await pressButton('Quick chat');
  return app;
}

function typeMessage(message: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), message);
}

async function sendMessage(message: string) {
  typeMessage(message);
  await pressButton('Send');
}

async function openChatWithDraft(...laterResponses: [status: number, body: object][]) {
  const app = await openChat([200, DRAFT_REPLY], ...laterResponses);
  await sendMessage(MESSAGE);
  await screen.findByText('Draft ticket');
  await waitFor(() => expect(screen.queryByLabelText('Assistant is typing')).toBeNull());
  return app;
}

describe('QuickChatScreen', () => {
  it('shows the draft, the follow-up question and the remaining quota', async () => {
    await openChatWithDraft();

    expect(screen.getByRole('heading', { name: 'Water leaking from ceiling' })).toBeOnTheScreen();
    expect(screen.getByText('Is the water near any lights or sockets?')).toBeOnTheScreen();
    expect(screen.getByText('29 messages left today')).toBeOnTheScreen();
  });

  it('announces the reply to screen readers', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await openChatWithDraft();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `Draft ticket: ${DRAFT_REPLY.title}. ${DRAFT_REPLY.followUp}`,
    );
  });

  it('shows the typing indicator and disables Send until the reply arrives', async () => {
    const { api } = await openChat();
    api.mock.onPost('/ai/draft').reply(() => new Promise(jest.fn()));

    await sendMessage(MESSAGE);
    typeMessage('more');

    expect(await screen.findByLabelText('Assistant is typing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends all messages so far, one per line', async () => {
    const { api } = await openChatWithDraft([200, DRAFT_REPLY]);

    await sendMessage('yes,\nvery near');

    await waitFor(() =>
      expect(JSON.parse(api.mock.history.post.at(-1)?.data).text).toBe(
        `${MESSAGE}\nyes, very near`,
      ),
    );
  });

  it('replaces the draft when the follow-up is answered', async () => {
    await openChatWithDraft([200, { ...DRAFT_REPLY, priority: 'urgent', followUp: undefined }]);

    await sendMessage('yes');

    expect(await screen.findByText('Urgent')).toBeOnTheScreen();
    expect(screen.getAllByText('Draft ticket')).toHaveLength(1);
  });

  it('prefills the form with the draft and the words of the user', async () => {
    await openChatWithDraft();

    await pressButton('Use draft');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Water leaking from ceiling');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(MESSAGE);
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Room 204');
  });

  it.each([
    [
      'a plain-text reply',
      200,
      { text: 'I can’t help.', remainingMessageCount: 29 },
      'Fill form manually',
    ],
    ['a server error', 503, { code: 'unavailable', message: 'Try again.' }, 'Fill form manually'],
    ['a quota error', 429, { code: 'rate_limited', message: 'No more.' }, 'Open the form'],
  ])('carries the message into the form after %s', async (_, status, body, buttonName) => {
    await openChat([status, body]);
    await sendMessage(MESSAGE);

    await pressButton(buttonName);

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(MESSAGE);
  });

  it('retries a failed message without repeating it', async () => {
    await openChat([503, { code: 'unavailable', message: 'Try again.' }], [200, DRAFT_REPLY]);
    await sendMessage(MESSAGE);

    await pressButton('Retry');

    expect(await screen.findByText('Draft ticket')).toBeOnTheScreen();
    expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
  });

  it('keeps the draft usable after the last message of the day', async () => {
    await openChat([200, { ...DRAFT_REPLY, remainingMessageCount: 0 }]);

    await sendMessage(MESSAGE);

    expect(await screen.findByText(/You’ve used today’s messages/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use draft' })).toBeEnabled();
  });

  it('carries unsent text into the form when the phone goes offline', async () => {
    const { api } = await openChat();
    typeMessage(MESSAGE);
    await act(async () => api.setOnline(false));
    await screen.findByText(OFFLINE_MESSAGE);

    await pressButton('Open the form');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(MESSAGE);
  });

  it('keeps the draft usable when the phone goes offline', async () => {
    const { api } = await openChatWithDraft();

    await act(async () => api.setOnline(false));

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use draft' })).toBeEnabled();
  });

  it('counts earlier messages against the length limit', async () => {
    await openChatWithDraft();

    typeMessage('a'.repeat(2000 - MESSAGE.length));

    expect(screen.getByText('That’s too long. Remove 1 character.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('stops dictation when the dictated message is sent', async () => {
    const { services } = await openChat([200, DRAFT_REPLY]);
    await pressButton('Dictate');
    act(() => services.dictation.emitTranscript(MESSAGE, false));

    await pressButton('Send');

    expect(await screen.findByText('Draft ticket')).toBeOnTheScreen();
    expect(services.dictation.activeOptions).toBeNull();
  });

  it('asks before Back discards typed text', async () => {
    await openChat();
    typeMessage(MESSAGE);

    await pressButton('Back');

    expect(await screen.findByText('Leave without reporting?')).toBeOnTheScreen();
  });
});
