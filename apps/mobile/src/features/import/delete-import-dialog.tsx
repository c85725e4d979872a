import type { ImportRecord } from '@aforesaid/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useArchiveChanged } from '../../api/use-archive-changed';
import { countOf } from '../../lib/format';
import { useServices } from '../../services';
import { Dialog } from '../../ui';
import { useImports } from './use-imports';

interface DeleteImportDialogProps {
  record: ImportRecord;
  onClose(): void;
}

export function DeleteImportDialog({ record, onClose }: DeleteImportDialogProps): ReactElement {
  const { api } = useServices();
  const archiveChanged = useArchiveChanged();
  const latest = useImports().data?.find(({ id }) => id === record.id) ?? record;
  const deletion = useMutation({
    async mutationFn() {
      await api.deleteImport(record.id);
      await archiveChanged({ deletedImport: record.id });
    },
    onSuccess: onClose,
  });

  const message =
    latest.conversationCount === 0
      ? `No conversation belongs to “${record.fileName}”, so only this entry goes.`
      : `${countOf(latest.conversationCount, 'conversation')} first brought in by “${record.fileName}” will be deleted. This can't be undone.`;
  return (
    <Dialog
      title="Delete this import?"
      message={message}
      confirmLabel="Delete"
      destructive
      progress={deletion}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
