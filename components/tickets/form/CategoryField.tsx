import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { CATEGORIES, CATEGORY_LABELS } from '@/domain/labels';
import type { TicketDraft } from '@/domain/tickets/ticketDraft';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';
import type { Category } from '@/types/models';

import { CATEGORY_ICONS } from '../ticketIcons';

const MIN_WIDTH_FOR_FOUR_COLUMNS = 320;

interface CategoryFieldProps {
  control: Control<TicketDraft>;
  /** Called with the field's offset in the form when it is the first invalid field. */
  onScrollRequest: (offsetY: number) => void;
}

export function CategoryField({ control, onScrollRequest }: CategoryFieldProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useScaledWidth() < MIN_WIDTH_FOR_FOUR_COLUMNS;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'category', rules: { required: 'Choose a category' } });
  const offsetY = useRef(0);
  useImperativeHandle(ref, () => ({ focus: () => onScrollRequest(offsetY.current) }));

  function renderTile(category: Category): ReactElement {
    const isSelected = category === value;
    const color = isSelected ? 'accent' : 'text';
    const icon = CATEGORY_ICONS[category];
    return (
      <Touchable
        key={category}
        role="radio"
        aria-label={CATEGORY_LABELS[category]}
        aria-checked={isSelected}
        onPress={() => onChange(category)}
        style={[styles.tile, isNarrow && styles.wideTile, isSelected && styles.selectedTile]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={20} />
        <AppText variant="chip" weight="medium" color={color} numberOfLines={1}>
          {CATEGORY_LABELS[category]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      onLayout={(event) => {
        offsetY.current = event.nativeEvent.layout.y;
      }}
    >
      <Field label="Category" error={fieldState.error?.message}>
        <View role="radiogroup" aria-label="Category" style={styles.grid}>
          {CATEGORIES.map(renderTile)}
        </View>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  selectedTile: { borderColor: colors.accent, backgroundColor: tints.accent },
}));
