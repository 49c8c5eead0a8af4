import { useState, type ReactElement } from 'react';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import type { Organisation } from '@/types/models';

import { TextSettingSheet, type TextSettingName } from './TextSettingSheet';

export function DetailsSection({ organisation }: { organisation: Organisation }): ReactElement {
  const isOnline = useIsOnline();
  const [editedSetting, setEditedSetting] = useState<TextSettingName>();
  return (
    <SettingsSection
      title="Details"
      note="When an urgent ticket can’t be sent, its reporter gets a button to call this number."
    >
      <ListGroup>
        <ListRow
          title="Name"
          subtitle={organisation.name}
          icon="business"
          showsChevron={isOnline}
          onPress={isOnline ? () => setEditedSetting('name') : undefined}
        />
        <ListRow
          title="Emergency number"
          subtitle={organisation.emergencyNumber ?? 'Not set'}
          icon="call"
          iconColor="urgent"
          showsChevron={isOnline}
          onPress={isOnline ? () => setEditedSetting('emergencyNumber') : undefined}
        />
      </ListGroup>
      {editedSetting && (
        <TextSettingSheet
          name={editedSetting}
          value={organisation[editedSetting] ?? ''}
          onClose={() => setEditedSetting(undefined)}
        />
      )}
    </SettingsSection>
  );
}
