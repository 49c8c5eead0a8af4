import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ScanButton } from '@/components/locations/ScanButton';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { suggestLocations } from '@/domain/locations/locationSearch';
import type { TicketDraft } from '@/domain/tickets/ticketDraft';
import { useLocations } from '@/hooks/locations/useLocations';

import { TicketTextField } from '../TicketTextField';

interface LocationFieldProps {
  form: UseFormReturn<TicketDraft>;
  /** Receives the field's offset when suggestions appear, which the keyboard would cover. */
  onScrollRequest: (offsetY: number) => void;
}

export function LocationField({ form, onScrollRequest }: LocationFieldProps): ReactElement {
  const { control } = form;
  const text = useWatch({ control, name: 'location' });
  const locations = useLocations().data?.items ?? [];
  const [isEditing, setIsEditing] = useState(false);
  const suggestions = isEditing ? suggestLocations(locations, text) : [];
  const hasSuggestions = suggestions.length > 0;

  const offsetY = useRef(0);
  const requestScroll = useEffectEvent(() => onScrollRequest(offsetY.current));
  useEffect(() => {
    if (hasSuggestions) {
      requestScroll();
    }
  }, [hasSuggestions]);

  function selectLocation(name: string): void {
    form.setValue('location', name, { shouldDirty: true, shouldValidate: true });
    setIsEditing(false);
    Keyboard.dismiss();
  }

  return (
    <View
      onLayout={({ nativeEvent }) => {
        offsetY.current = nativeEvent.layout.y;
      }}
      style={styles.field}
    >
      <TicketTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Building, floor or room"
        icon="location-outline"
        autoCorrect={false}
        enterKeyHint="done"
        onFocus={() => setIsEditing(true)}
        onEndEditing={() => setIsEditing(false)}
        trailing={<ScanButton onScan={selectLocation} />}
      />
      {hasSuggestions && (
        <View role="group" aria-label="Suggested places" aria-live="polite">
          <ListGroup>
            {suggestions.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                leading={<Icon name="location" color="accent" size={16} />}
                onPress={() => selectLocation(name)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
