import { useState, type ReactElement } from 'react';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { PRIORITY_ICONS } from '@/components/tickets/ticketIcons';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PRIORITIES, PRIORITY_LABELS } from '@/domain/labels';
import { formatTarget } from '@/domain/tickets/resolutionTargets';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import type { Organisation, Priority } from '@/types/models';

import { TargetSheet } from './TargetSheet';

const DESCENDING_PRIORITIES = [...PRIORITIES].reverse();

export function TargetsSection({ organisation }: { organisation: Organisation }): ReactElement {
  const isOnline = useIsOnline();
  const [editedPriority, setEditedPriority] = useState<Priority>();
  return (
    <SettingsSection
      title="Resolution targets"
      note="A ticket is overdue if it isn’t resolved this long after it arrives. Nights and weekends count."
    >
      <ListGroup>
        {DESCENDING_PRIORITIES.map((priority) => (
          <ListRow
            key={priority}
            title={PRIORITY_LABELS[priority]}
            detail={formatTarget(organisation.resolutionMinutes[priority])}
            icon={PRIORITY_ICONS[priority]}
            iconColor={priority}
            showsChevron={isOnline}
            onPress={isOnline ? () => setEditedPriority(priority) : undefined}
          />
        ))}
      </ListGroup>
      {editedPriority && (
        <TargetSheet
          priority={editedPriority}
          minutes={organisation.resolutionMinutes[editedPriority]}
          onClose={() => setEditedPriority(undefined)}
        />
      )}
    </SettingsSection>
  );
}
