import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { TicketAction } from '@/domain/tickets/ticketActions';

import { ACTION_APPEARANCE } from './actionAppearance';

/** The actions that the action bar does not always show. */
const MENU_ACTIONS: TicketAction[] = ['edit', 'assign', 'setPriority', 'closeUnresolved'];

interface ActionMenuProps {
  permittedActions: TicketAction[];
  onAction: (action: TicketAction) => void;
}

export function ActionMenu({ permittedActions, onAction }: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const options = MENU_ACTIONS.filter((action) => permittedActions.includes(action)).map(
    (action) => ({
      ...ACTION_APPEARANCE[action],
      value: action,
      destructive: action === 'closeUnresolved',
    }),
  );

  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title="Ticket actions"
        options={options}
        onSelect={onAction}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
