import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { BottomSheet } from './BottomSheet';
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
  /** Content under the options. */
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
      <View role={isChoice ? 'radiogroup' : undefined} style={styles.options}>
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <ListRow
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
          </Fragment>
        ))}
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.lg } });
