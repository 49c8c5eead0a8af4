import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { TicketDraft } from '@/domain/ticketDraft';

import { TicketTextField } from '../TicketTextField';

export function LocationField({ control }: { control: Control<TicketDraft> }): ReactElement {
  return (
    <TicketTextField
      control={control}
      name="location"
      label="Location"
      placeholder="Building, floor or room"
      icon="location-outline"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
