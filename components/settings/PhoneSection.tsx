import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';

import { SettingsSection } from './SettingsSection';

const APPEARANCE_OPTIONS = [
  {
    value: 'dark',
    label: 'Dark',
    description: 'Easy on the eyes indoors',
    icon: 'moon',
    color: 'in_progress',
  },
  {
    value: 'light',
    label: 'Light',
    description: 'Best in sunlight',
    icon: 'sunny',
    color: 'warning',
  },
  { value: 'system', label: 'System', description: 'Follows your phone', icon: 'phone-portrait' },
] as const;

export function PhoneSection(): ReactElement {
  const navigation = useNavigation();
  const { preferences, updatePreferences } = usePreferences();
  const unsentCount = useOutboxItems().length;
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);
  const selectedOption = APPEARANCE_OPTIONS.find(({ value }) => value === preferences.appearance);

  return (
    <SettingsSection title="This phone">
      <ListGroup>
        <ToggleRow
          title="Data saver"
          subtitle="Smaller media, videos on Wi-Fi"
          icon="cellular"
          iconColor="success"
          value={preferences.dataSaver}
          onChange={(dataSaver) => updatePreferences({ dataSaver })}
        />
        <ListRow
          title="Appearance"
          icon="contrast"
          iconColor="in_progress"
          detail={selectedOption?.label}
          showsChevron
          onPress={() => setIsChoosingAppearance(true)}
        />
        <ListRow
          title="Pending changes"
          icon={unsentCount > 0 ? 'cloud-upload' : 'cloud-done'}
          iconColor={unsentCount > 0 ? 'warning' : 'open'}
          detail={unsentCount > 0 ? `${unsentCount} unsent` : 'None'}
          showsChevron
          onPress={() => navigation.navigate('PendingChanges')}
        />
      </ListGroup>
      <OptionSheet
        visible={isChoosingAppearance}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onSelect={(appearance) => updatePreferences({ appearance })}
        onClose={() => setIsChoosingAppearance(false)}
      />
    </SettingsSection>
  );
}
