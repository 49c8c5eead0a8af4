import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { FormSubmit } from '@/hooks/ui/useFormSubmit';

/** A form's submit button, under the error of its last request. */
export function SubmitButton({
  label,
  submitForm,
  isSubmitting,
  errorMessage,
}: FormSubmit & { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label={label} loading={isSubmitting} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md, marginTop: spacing.sm } });
