import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { SettingsSection } from './SettingsSection';

export function OrganisationSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsSection title="Organisation">
      <ListGroup>
        <ListRow
          title="Team and invite code"
          icon="people"
          showsChevron
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          title="Locations and QR labels"
          icon="qr-code"
          iconColor="resolved"
          showsChevron
          onPress={() => navigation.navigate('Locations')}
        />
        <ListRow
          title="Organisation settings"
          subtitle="Name, targets, emergency number"
          icon="business"
          iconColor="in_progress"
          showsChevron
          onPress={() => navigation.navigate('OrganisationSettings')}
        />
      </ListGroup>
    </SettingsSection>
  );
}
