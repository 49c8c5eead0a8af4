import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import type { FormSubmit } from '@/hooks/ui/useFormSubmit';

import { Banner } from './Banner';
import { Button } from './Button';

interface SubmitButtonProps extends FormSubmit {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A form's submit button, under the error of its last request. */
export function SubmitButton({
  label,
  submitForm,
  isSubmitting,
  errorMessage,
  style,
}: SubmitButtonProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label={label} loading={isSubmitting} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
