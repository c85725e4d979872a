import type { ApiKey } from '@aforesaid/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/session-provider';
import { formatShortDate } from '../../lib/format';
import { useServices } from '../../services';
import { Badge, Button, CARD_PADDING, Dialog, Group, Note, Section, Text } from '../../ui';

interface KeyListProps {
  keys: ApiKey[];
  onRevoked(): Promise<unknown>;
}

export function KeyList({ keys, onRevoked }: KeyListProps): ReactElement {
  return (
    <Section title="Keys">
      <Group>
        {keys.map(key => (
          <KeyRow key={key.id} apiKey={key} onRevoked={onRevoked} />
        ))}
      </Group>
    </Section>
  );
}

function KeyRow({
  apiKey,
  onRevoked,
}: { apiKey: ApiKey } & Pick<KeyListProps, 'onRevoked'>): ReactElement {
  const { id, label, prefix, status, createdAt, lastUsedAt } = apiKey;
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: () => api.revokeKey(id),
    onSuccess: () => onRevoked(),
  });
  const isActive = status === 'active';
  const lastUse = lastUsedAt ? `Last used ${formatShortDate(lastUsedAt)}` : 'Never used';

  function close(): void {
    revocation.reset();
    setIsConfirming(false);
  }

  return (
    <View style={styles.row}>
      <View style={styles.facts}>
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {isActive ? (
            <Badge label="Active" color="chatgpt" />
          ) : (
            <Badge label="Revoked" color="muted" />
          )}
        </View>
        <Note>{`${prefix} · Created ${formatShortDate(createdAt)} · ${lastUse}`}</Note>
      </View>
      {isActive && (
        <Button
          variant="danger-link"
          label="Revoke"
          aria-label={`Revoke ${label}`}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isActive && isConfirming && (
        <Dialog
          title="Revoke this key?"
          message={`Anything that uses “${label}” can no longer add chats. What it has already sent stays in your archive.`}
          confirmLabel="Revoke"
          destructive
          progress={revocation}
          onConfirm={revocation.mutate}
          onCancel={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  facts: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
