import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { STATUS_LABELS, STATUSES } from '@/domain/labels';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';
import type { TicketStatus } from '@/types/models';

import { StatusChip } from '../StatusChip';

const MIN_WIDTH_FOR_STEP_LABELS = 320;

/** On a narrow screen, equal steps would crowd the two long labels. */
const MIN_STEP_WIDTHS: Partial<Record<TicketStatus, number>> = { in_progress: 76, resolved: 64 };

export function ProgressBar({ status }: { status: TicketStatus }): ReactElement {
  const { colors } = useTheme();
  const showsStepLabels = useScaledWidth() >= MIN_WIDTH_FOR_STEP_LABELS;
  const currentIndex = STATUSES.indexOf(status);

  function renderStep(step: TicketStatus, index: number): ReactElement {
    const isCurrent = step === status;
    return (
      <View key={step} style={[styles.step, { minWidth: MIN_STEP_WIDTHS[step] }]}>
        <View
          style={[
            styles.bar,
            { backgroundColor: colors[index <= currentIndex ? status : 'muted'] },
          ]}
        />
        {showsStepLabels && (
          <AppText
            variant="chip"
            weight={isCurrent ? 'semibold' : 'regular'}
            color={isCurrent ? status : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {STATUS_LABELS[step]}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Status: ${STATUS_LABELS[status]}`}
      aria-valuetext={`Step ${currentIndex + 1} of ${STATUSES.length}`}
      style={styles.container}
    >
      <View style={styles.steps}>{STATUSES.map(renderStep)}</View>
      {!showsStepLabels && <StatusChip status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: spacing.sm },
  steps: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: radius.full },
});
