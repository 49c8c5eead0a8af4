import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  destructive?: boolean;
  disabled?: boolean;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  /** The current choice. With it the options are radio buttons; without it, a menu of actions. */
  value?: Value;
  /** Called after `onClose`, so it may open another sheet. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Further rows under the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  onClose,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isChoice = value !== undefined;
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <View style={styles.rows}>
        <DividedList role={isChoice ? 'radiogroup' : undefined} dividerInset={spacing.lg}>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role={isChoice ? 'radio' : 'button'}
              aria-checked={isChoice ? option.value === value : undefined}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              iconColor={option.color}
              destructive={option.destructive}
              disabled={option.disabled}
              trailing={
                option.value === value && <Icon name="checkmark-circle" color="accent" size={24} />
              }
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </DividedList>
        {children && <Divider inset={spacing.lg} />}
        {children}
      </View>
    </BottomSheet>
  );
}

// Offsets the rows' padding, which aligns their icons with the sheet's title.
const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
