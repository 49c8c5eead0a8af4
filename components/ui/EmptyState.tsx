import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button, type ButtonAction } from './Button';
import { IconMessage, type IconMessageProps } from './IconMessage';

interface EmptyStateProps extends IconMessageProps {
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Centres itself in its parent, which must scroll to fit large text. */
export function EmptyState({ action, secondaryAction, ...content }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconMessage {...content} />
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button style={styles.button} {...action} />}
          {secondaryAction && (
            <Button variant="outline" style={styles.button} {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: spacing.lg },
  button: { minWidth: 120 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
