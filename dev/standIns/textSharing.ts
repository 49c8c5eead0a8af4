import { createExpoTextSharing, type TextSharing } from '@/services/device/textSharing';

/** Desktop browsers may have no share sheet, so a dialog shows the text instead. */
export function createBrowserTextSharing(): TextSharing {
  return {
    ...createExpoTextSharing(),
    shareText: async (text) => window.alert(`On a phone, this shares:\n\n${text}`),
  };
}
