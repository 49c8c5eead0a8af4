import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

export interface TextSharing {
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet. Resolves when the user cancels it, too. */
  shareText: (text: string) => Promise<void>;
}

async function copyText(text: string): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text);
  if (!isCopied) {
    throw new Error('Clipboard.setStringAsync returned false');
  }
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function createExpoTextSharing(): TextSharing {
  return { copyText, shareText };
}
