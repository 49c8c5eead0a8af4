import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldProps {
  label: string;
  /** Right-aligned text in the label's row, such as a counter. */
  labelDetail?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a form control and the message under it. */
export function Field({
  label,
  labelDetail,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="caption" weight="medium" color="textSecondary">
          {label}
        </AppText>
        {!!labelDetail && (
          <AppText
            variant="caption"
            weight="medium"
            color="textSecondary"
            style={styles.labelDetail}
          >
            {labelDetail}
          </AppText>
        )}
      </View>
      {children}
      {!!error && (
        <View accessible role="alert" aria-live="polite" style={styles.errorRow}>
          <Icon name="alert-circle" color="error" size={16} />
          <AppText variant="caption" color="error">
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  labelDetail: { flexShrink: 0 },
  errorRow: { flexDirection: 'row', gap: spacing.xs },
});
