import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../api/session-provider';
import { Dialog, Field, useToast } from '../../ui';

const CONFIRMATION = 'DELETE';

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const session = useSession();
  const showToast = useToast();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast({ message: 'Your account and all its data are deleted.' }),
  });

  return (
    <Dialog
      title="Delete account and all data?"
      message="Every conversation, import and key is erased at once. This can't be undone, so download your archive first if you want a copy."
      confirmLabel="Delete account"
      destructive
      confirmDisabled={typed.trim() !== CONFIRMATION}
      progress={deletion}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    >
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        autoFocus
      />
    </Dialog>
  );
}
