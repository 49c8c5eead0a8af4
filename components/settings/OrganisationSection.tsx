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
      </ListGroup>
    </SettingsSection>
  );
}
