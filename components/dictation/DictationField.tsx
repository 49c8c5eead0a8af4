import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { FormTextFieldProps } from '@/components/ui/FormTextField';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useDictation } from '@/hooks/chat/useDictation';

import { DictationButton } from './DictationButton';
import { DictationStatus } from './DictationStatus';

/** A multiline react-hook-form field with a microphone button. Typing stops the dictation. */
export function DictationField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  const dictation = useDictation(value, onChange);

  return (
    <View style={styles.container}>
      <TextField
        multiline
        ref={ref}
        value={value}
        onChangeText={(text) => {
          dictation.resetDictation();
          onChange(text);
        }}
        onBlur={onBlur}
        error={fieldState.error?.message}
        trailing={<DictationButton dictation={dictation} />}
        {...textFieldProps}
      />
      <DictationStatus dictation={dictation} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
