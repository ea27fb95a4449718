import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../ui/controls/button';
import type { RecordForm } from './use-record-form';

interface DeleteRecordButtonProps {
  form: Pick<RecordForm<unknown>, 'confirmDeletion'>;
  /** Such as "task". */
  recordName: string;
  /** What the confirmation says about the consequences. */
  message: string;
  isDisabled?: boolean;
}

export function DeleteRecordButton({
  form,
  recordName,
  message,
  isDisabled,
}: DeleteRecordButtonProps): ReactNode {
  const confirmation = { title: `Delete this ${recordName}?`, message, confirmLabel: 'Delete' };
  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={`Delete ${recordName}`}
      isDisabled={isDisabled}
      onPress={() => void form.confirmDeletion(confirmation)}
    />
  );
}

interface RetireRecordButtonProps {
  form: Pick<RecordForm<{ retired: boolean }>, 'submitWithOverrides'>;
  recordName: string;
  isRetired: boolean;
}

/** Saves `form` with its record retired, or back in service. */
export function RetireRecordButton({
  form,
  recordName,
  isRetired,
}: RetireRecordButtonProps): ReactNode {
  return (
    <Button
      variant="secondary"
      icon={isRetired ? ArchiveRestore : Archive}
      label={isRetired ? 'Restore to service' : `Retire ${recordName}`}
      onPress={() => form.submitWithOverrides({ retired: !isRetired })}
    />
  );
}
