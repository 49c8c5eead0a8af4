interface FormTarget {
  screen: 'form';
  /** Present when the form corrects a rejected ticket. */
  ticketId?: string;
}

interface DetailTarget {
  screen: 'detail';
  ticketId: string;
}

/**
 * The screen that opened the system picker. It is stored while the picker is open, because Android
 * can destroy the app meanwhile and deliver the result to its next start.
 */
export type PickerTarget = (FormTarget | DetailTarget) & {
  /** Prevents a ticket that has become unavailable from reopening on every start. */
  isReopened?: boolean;
};

export const PICKER_TARGET_STORAGE_KEY = 'pickerTarget';
