import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useToast } from '@/contexts/ToastContext';
import { PRIORITY_LABELS } from '@/domain/labels';
import {
  toTargetInput,
  toTargetMinutes,
  validateTarget,
  type TargetUnit,
} from '@/domain/tickets/resolutionTargets';
import { useUpdateOrganisation } from '@/hooks/organisation/useUpdateOrganisation';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import type { Priority } from '@/types/models';

const UNIT_OPTIONS: SegmentOption<TargetUnit>[] = [
  { value: 'minute', label: 'Minutes' },
  { value: 'hour', label: 'Hours' },
  { value: 'day', label: 'Days' },
];

interface TargetSheetProps {
  priority: Priority;
  minutes: number;
  onClose: () => void;
}

export function TargetSheet({ priority, minutes, onClose }: TargetSheetProps): ReactElement {
  const updateOrganisation = useUpdateOrganisation();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: toTargetInput(minutes) });
  const submission = useFormSubmit(form, async (input) => {
    await updateOrganisation({ resolutionMinutes: { [priority]: toTargetMinutes(input) } });
    showToast('Target saved');
    onClose();
  });

  return (
    <BottomSheet
      visible
      title={`${PRIORITY_LABELS[priority]} priority`}
      subtitle="Unresolved tickets get new due dates too."
      onClose={onClose}
      footer={<SubmitButton label="Save" {...submission} />}
    >
      <FormTextField
        control={form.control}
        name="amount"
        rules={{ validate: (_amount, input) => validateTarget(input) }}
        label="Resolve within"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submission.submitForm}
      />
      <Controller
        control={form.control}
        name="unit"
        rules={{ deps: 'amount' }}
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            role="radio"
            label="Unit"
            options={UNIT_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </BottomSheet>
  );
}
