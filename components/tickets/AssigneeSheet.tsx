import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';

import { AssigneeList, type AssigneeListProps } from './AssigneeList';

interface AssigneeSheetProps extends AssigneeListProps {
  title: string;
  onClose: () => void;
}

export function AssigneeSheet({ title, onClose, ...listProps }: AssigneeSheetProps): ReactElement {
  return (
    <BottomSheet visible scrollable={false} title={title} onClose={onClose}>
      <AssigneeList {...listProps} />
    </BottomSheet>
  );
}
