import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { getPrimaryAction, type TicketAction } from '@/domain/tickets/ticketActions';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';

import { ACTION_APPEARANCE } from './actionAppearance';

/** The width, at a font scale of 1, that two labelled buttons with icons need. */
const MIN_WIDTH_FOR_TWO_LABELS = 350;

interface ActionBarProps {
  permittedActions: TicketAction[];
  onAction: (action: TicketAction) => void;
}

/** Comment, and the ticket's next step. Comment loses its label when the row is short of space. */
export function ActionBar({ permittedActions, onAction }: ActionBarProps): ReactElement {
  const isNarrow = useScaledWidth() < MIN_WIDTH_FOR_TWO_LABELS;
  const primaryAction = getPrimaryAction(permittedActions);
  const canReopen = permittedActions.includes('reopen');
  const isCompact = canReopen || (isNarrow && primaryAction !== undefined);

  function renderButton(action: TicketAction): ReactElement {
    const { label, icon } = ACTION_APPEARANCE[action];
    return (
      <Button
        label={label}
        icon={canReopen ? undefined : icon}
        variant={action === primaryAction ? 'primary' : 'outline'}
        onPress={() => onAction(action)}
        style={[styles.button, action === primaryAction && styles.primaryButton]}
      />
    );
  }

  return (
    <Footer style={styles.bar}>
      {isCompact ? (
        <IconButton
          variant="tinted"
          {...ACTION_APPEARANCE.comment}
          onPress={() => onAction('comment')}
        />
      ) : (
        renderButton('comment')
      )}
      {canReopen && renderButton('reopen')}
      {primaryAction && renderButton(primaryAction)}
    </Footer>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  primaryButton: { flexGrow: 3 },
});
