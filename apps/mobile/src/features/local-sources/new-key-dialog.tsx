import { keyLabelSchema, type CreatedKey } from '@aforesaid/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services';
import { Dialog, Field } from '../../ui';

interface NewKeyDialogProps {
  onCreated(key: CreatedKey): void;
  onCancel(): void;
}

export function NewKeyDialog({ onCreated, onCancel }: NewKeyDialogProps): ReactElement {
  const { api } = useServices();
  const [typed, setTyped] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const label = keyLabelSchema.safeParse(typed);
  // With no cache time, the reply that holds the whole key isn't kept.
  const creation = useMutation({
    mutationFn: (name: string) => api.createKey(name),
    onSuccess: onCreated,
    gcTime: 0,
  });

  function create(): void {
    setHasTried(true);
    if (label.success && !creation.isPending) creation.mutate(label.data);
  }

  return (
    <Dialog
      title="New key"
      message="Name it after the computer or tool that will use it."
      confirmLabel="Create key"
      progress={creation}
      onConfirm={create}
      onCancel={onCancel}
    >
      <Field
        label="Label"
        placeholder="Laptop"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={create}
        error={hasTried ? label.error?.issues[0]?.message : null}
        autoFocus
      />
    </Dialog>
  );
}
