import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useIsOnline, useSession } from '../../api/session-provider';
import { useUser } from '../../api/user-provider';
import { describeError } from '../../lib/describe-error';
import { formatBytes, formatCount } from '../../lib/format';
import { useReloadOnReturn } from '../../navigation/use-reload-on-return';
import { useServices } from '../../services';
import {
  ErrorText,
  Group,
  Note,
  Row,
  Screen,
  ScreenTitle,
  Section,
  useRefresh,
  useToast,
} from '../../ui';
import { DeleteAccountDialog } from './delete-account-dialog';

const NOT_LOADED = '–';

export function SettingsScreen(): ReactElement {
  const { api, platform } = useServices();
  const session = useSession();
  const user = useUser();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  const account = useQuery({ queryKey: ['account'], queryFn: () => api.getAccount() });
  const refresh = useRefresh(account.refetch);
  useReloadOnReturn(account.refetch);
  const storage = account.data?.storage;

  const onError = (error: Error): void => showToast({ message: describeError(error) });
  const signOut = useMutation({ mutationFn: () => session.signOut(), onError });
  const download = useMutation({
    mutationFn: async () => platform.files.saveDownload(await api.prepareDownload()),
    onError,
  });

  return (
    <Screen refreshControl={refresh.control}>
      <ScreenTitle title="Settings">{refresh.button}</ScreenTitle>
      <Section title="Account">
        <Group>
          <Row label="Signed in as" value={user.email} />
          <Row label="Server" value={platform.server.get().replace(/^https?:\/\//, '')} />
          <Row
            label="Sign out"
            glyph={LogOut}
            color="primary"
            busy={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </Group>
      </Section>
      <Section title="Storage">
        <Group>
          <Row
            label="Conversations"
            value={storage ? formatCount(storage.conversations) : NOT_LOADED}
          />
          <Row label="Messages" value={storage ? formatCount(storage.messages) : NOT_LOADED} />
          <Row label="Text stored" value={storage ? formatBytes(storage.textBytes) : NOT_LOADED} />
        </Group>
        {isOnline && <ErrorText message={account.error && describeError(account.error)} />}
      </Section>
      <Section title="Your data">
        <Group>
          <Row
            label="Download my archive"
            glyph={Download}
            disabled={!isOnline}
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
          <Row
            label="Delete account and all data"
            glyph={Trash}
            color="danger"
            disabled={!isOnline}
            onPress={() => setIsDeleting(true)}
          />
        </Group>
        {!isOnline && <Note>These need a connection.</Note>}
      </Section>
      <Note>
        Aforesaid is not affiliated with OpenAI, Anthropic, Google, LM Studio or Open WebUI.
      </Note>
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
