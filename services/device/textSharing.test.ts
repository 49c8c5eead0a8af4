import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { createExpoTextSharing } from './textSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('writes the text to the clipboard', async () => {
  jest.mocked(Clipboard.setStringAsync).mockResolvedValue(true);

  await createExpoTextSharing().copyText('K7M4QD');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7M4QD');
});

it('rejects when the clipboard refuses the text', async () => {
  jest.mocked(Clipboard.setStringAsync).mockResolvedValue(false);

  await expect(createExpoTextSharing().copyText('K7M4QD')).rejects.toThrow('returned false');
});

it('shares the text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createExpoTextSharing().shareText('K7M4QD');

  expect(share).toHaveBeenCalledWith({ message: 'K7M4QD' });
});
