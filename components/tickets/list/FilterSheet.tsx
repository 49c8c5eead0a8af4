import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { CATEGORIES, CATEGORY_LABELS, PRIORITIES, PRIORITY_LABELS } from '@/domain/labels';
import { listActiveFilters, type TriageFilters } from '@/domain/tickets/triageFilters';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';

import { AssigneeSheet } from '../AssigneeSheet';
import { CATEGORY_ICONS, PRIORITY_ICONS } from '../ticketIcons';

function FilterGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <SectionLabel style={styles.label}>{label}</SectionLabel>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface ToggleProps {
  role: 'checkbox';
  selected: boolean;
  onPress: () => void;
}

interface FilterSheetProps {
  value: TriageFilters;
  /** Called on each choice, so that dismissing the sheet keeps them. */
  onChange: (filters: TriageFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ value, onChange, onClose }: FilterSheetProps): ReactElement {
  const { role } = useCurrentUser();
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);
  const person = value.assignee === 'unassigned' ? undefined : value.assignee;

  function getToggleProps<Name extends keyof TriageFilters>(
    name: Name,
    option: TriageFilters[Name],
  ): ToggleProps {
    const selected = value[name] === option;
    return {
      role: 'checkbox',
      selected,
      onPress: () => onChange({ ...value, [name]: selected ? undefined : option }),
    };
  }

  const buttons = (
    <ButtonRow>
      <Button
        variant="outline"
        label="Clear all"
        disabled={listActiveFilters(value).length === 0}
        onPress={() => onChange({})}
      />
      <Button label="Show tickets" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <>
      <BottomSheet visible title="Filters" onClose={onClose} footer={buttons}>
        <FilterGroup label="Assignee">
          <FilterChip
            label="Unassigned"
            icon="person-add"
            {...getToggleProps('assignee', 'unassigned')}
          />
          {role === 'supervisor' && (
            <FilterChip
              role="button"
              label={person?.displayName ?? 'By name'}
              trailingIcon="chevron-down"
              selected={person !== undefined}
              onPress={() => setIsChoosingPerson(true)}
            />
          )}
        </FilterGroup>
        <FilterGroup label="Due">
          <FilterChip label="Overdue" icon="alarm" {...getToggleProps('overdue', true)} />
        </FilterGroup>
        <FilterGroup label="Priority">
          {PRIORITIES.map((priority) => (
            <FilterChip
              key={priority}
              label={PRIORITY_LABELS[priority]}
              icon={PRIORITY_ICONS[priority]}
              {...getToggleProps('priority', priority)}
            />
          ))}
        </FilterGroup>
        <FilterGroup label="Category">
          {CATEGORIES.map((category) => (
            <FilterChip
              key={category}
              label={CATEGORY_LABELS[category]}
              icon={CATEGORY_ICONS[category]}
              {...getToggleProps('category', category)}
            />
          ))}
        </FilterGroup>
      </BottomSheet>
      {isChoosingPerson && (
        <AssigneeSheet
          title="Assigned to"
          selectedId={person?.id}
          onSelect={(assignee) => {
            onChange({ ...value, assignee });
            setIsChoosingPerson(false);
          }}
          onClose={() => setIsChoosingPerson(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
