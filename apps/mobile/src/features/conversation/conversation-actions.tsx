import { safeFileName, toTranscript, type Conversation } from '@aforesaid/contract';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasStatus } from '../../api/has-status';
import { useIsOnline } from '../../api/session-provider';
import { useArchiveChanged } from '../../api/use-archive-changed';
import { countOf } from '../../lib/format';
import { useServices } from '../../services';
import { Dialog, IconButton, useToast } from '../../ui';

interface ActionProps {
  conversation: Conversation;
  onDeleted(): void;
}

export function ConversationActions({ conversation, onDeleted }: ActionProps): ReactElement {
  const { platform } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  async function share(): Promise<void> {
    try {
      await platform.files.shareText(
        `${safeFileName(conversation.title)}.txt`,
        toTranscript(conversation)
      );
    } catch {
      showToast({ message: "Couldn't share this conversation." });
    }
  }

  return (
    <View style={styles.actions}>
      <IconButton label="Share as a text file" glyph={Share} onPress={share} />
      <IconButton
        label="Delete conversation"
        glyph={Trash}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          conversation={conversation}
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

function DeleteDialog({
  conversation,
  onDeleted,
  onClose,
}: ActionProps & { onClose(): void }): ReactElement {
  const { id, messageCount } = conversation;
  const { api } = useServices();
  const showToast = useToast();
  const archiveChanged = useArchiveChanged();
  const deletion = useMutation({
    async mutationFn() {
      try {
        await api.deleteConversation(id);
      } catch (error) {
        // Another device, or an earlier try whose reply was lost, got there first.
        if (!hasStatus(error, 404)) throw error;
      }
      await archiveChanged({ deletedConversation: id });
    },
    onSuccess: () => showToast({ message: 'Conversation deleted' }),
  });

  return (
    <Dialog
      title="Delete this conversation?"
      message={`Its ${countOf(messageCount, 'message')} will be removed from your archive. This can't be undone.`}
      confirmLabel="Delete"
      destructive
      progress={deletion}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: () => onDeleted() })}
      onCancel={() => deletion.isPending || onClose()}
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginEnd: -10 } });
