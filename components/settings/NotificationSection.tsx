import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { PRIORITY_ICONS } from '@/components/tickets/ticketIcons';
import { ListGroup } from '@/components/ui/ListGroup';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useToast } from '@/contexts/ToastContext';
import { PRIORITY_LABELS } from '@/domain/labels';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { NotifyPrefs } from '@/types/models';

import { SettingsSection } from './SettingsSection';

function PriorityToggle({ priority }: { priority: keyof NotifyPrefs }): ReactElement {
  const { notifyPrefs } = useCurrentUser();
  const { updateUser } = useAccountActions();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const update = useMutation({
    // One scope sends rapid changes in order, so the last response has the final state.
    scope: { id: 'notifyPrefs' },
    mutationFn: (isEnabled: boolean) => updateUser({ notifyPrefs: { [priority]: isEnabled } }),
    onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`, 'error'),
  });

  return (
    <ToggleRow
      title={PRIORITY_LABELS[priority]}
      icon={PRIORITY_ICONS[priority]}
      iconColor={priority}
      disabled={!isOnline}
      value={update.isPending ? update.variables : notifyPrefs[priority]}
      onChange={update.mutate}
    />
  );
}

export function NotificationSection(): ReactElement {
  return (
    <SettingsSection title="Notify me about">
      <NotificationPermissionNotice />
      <ListGroup>
        <ToggleRow
          title={PRIORITY_LABELS.urgent}
          icon={PRIORITY_ICONS.urgent}
          iconColor="urgent"
          detail="Always on"
          value
        />
        <PriorityToggle priority="high" />
        <PriorityToggle priority="medium" />
        <PriorityToggle priority="low" />
      </ListGroup>
    </SettingsSection>
  );
}
