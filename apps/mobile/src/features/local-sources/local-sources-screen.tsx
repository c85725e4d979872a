import type { CreatedKey } from '@aforesaid/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useIsOnline } from '../../api/session-provider';
import type { ImportStackScreenProps } from '../../navigation/routes';
import { useReloadOnReturn } from '../../navigation/use-reload-on-return';
import {
  BackLink,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Note,
  Screen,
  ScreenTitle,
  useRefresh,
} from '../../ui';
import { KeyList } from './key-list';
import { NewKeyCard } from './new-key-card';
import { NewKeyDialog } from './new-key-dialog';
import { useKeys } from './use-keys';

export function LocalSourcesScreen({
  navigation,
}: ImportStackScreenProps<'LocalSources'>): ReactElement {
  const isOnline = useIsOnline();
  const { data: keys, error, refetch } = useKeys();
  const refresh = useRefresh(refetch);
  useReloadOnReturn(refetch);
  const scroller = useRef<ScrollView>(null);
  const [isNaming, setIsNaming] = useState(false);
  // Held nowhere else, so the whole key is gone once this screen is left.
  const [created, setCreated] = useState<CreatedKey | null>(null);
  const wasRevoked = keys?.some(key => key.id === created?.id && key.status === 'revoked');

  function show(key: CreatedKey): void {
    setIsNaming(false);
    setCreated(key);
    scroller.current?.scrollTo({ y: 0 });
    void refetch();
  }

  const newKeyButton = (
    <Button label="New key" glyph={Plus} disabled={!isOnline} onPress={() => setIsNaming(true)} />
  );
  return (
    <Screen ref={scroller} refreshControl={refresh.control}>
      <View style={styles.header}>
        <BackLink to="Import" onPress={() => navigation.popTo('Import')} />
        <ScreenTitle title="Local sources">{refresh.button}</ScreenTitle>
      </View>
      {!isOnline && <Note>Creating and revoking keys need a connection.</Note>}
      {created && !wasRevoked && <NewKeyCard secret={created.key} />}
      {!keys &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState label="Loading keys" />
        ))}
      {keys?.length === 0 && (
        <EmptyState
          glyph={KeyRound}
          title="No keys yet"
          message="A key lets LM Studio, Open WebUI or a script of yours add chats to this archive. It can never read them."
        >
          {newKeyButton}
        </EmptyState>
      )}
      {keys && keys.length > 0 && (
        <>
          <KeyList keys={keys} onRevoked={refetch} />
          {newKeyButton}
        </>
      )}
      {isNaming && <NewKeyDialog onCreated={show} onCancel={() => setIsNaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -8 },
});
