import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { formatCount } from '@/domain/labels';
import { useLabelOutput } from '@/hooks/locations/useLabelOutput';
import type { Location } from '@/types/models';

interface LabelsSheetProps {
  locations: Location[];
  onClose: () => void;
}

export function LabelsSheet({ locations, onClose }: LabelsSheetProps): ReactElement {
  const { task, pageCount, pageNumber } = useLabelOutput(locations.map(({ name }) => name));
  const buttons = (
    <ButtonRow>
      <Button
        variant="outline"
        icon="share-outline"
        label="Share PDF"
        disabled={task.isPending}
        loading={task.isPending && task.variables === 'pdf'}
        onPress={() => task.mutate('pdf', { onSuccess: onClose })}
      />
      <Button
        icon="print-outline"
        label="Print"
        disabled={task.isPending}
        loading={task.isPending && task.variables === 'printer'}
        onPress={() => task.mutate('printer', { onSuccess: onClose })}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      visible
      title={formatCount(locations.length, 'QR label')}
      subtitle={
        task.isPending
          ? `Preparing page ${pageNumber} of ${pageCount}…`
          : `${formatCount(pageCount, 'page')}, A4 or Letter`
      }
      onClose={onClose}
      footer={buttons}
    >
      {task.isError && (
        <Banner
          tone="error"
          title="Couldn’t make the labels"
          message="Try again, or choose fewer locations."
        />
      )}
      <AppText color="textSecondary">
        Put each label up at its location. Scanning it starts a ticket for that place, even with no
        signal.
      </AppText>
    </BottomSheet>
  );
}
