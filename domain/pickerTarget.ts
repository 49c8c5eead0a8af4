/**
 * The screen that opened the system picker. It is stored while the picker is open, because Android
 * can destroy the app meanwhile and deliver the result to its next start.
 */
export type PickerTarget =
  /** `ticketId` is that of a rejected ticket being corrected. */
  { screen: 'form'; ticketId?: string } | { screen: 'detail'; ticketId: string };

export const PICKER_TARGET_STORAGE_KEY = 'pickerTarget';
