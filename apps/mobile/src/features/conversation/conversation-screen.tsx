import SearchX from 'lucide-react-native/icons/search-x';
import { parseQuery } from '@aforesaid/text';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasStatus } from '../../api/has-status';
import { useArchiveChanged } from '../../api/use-archive-changed';
import { useConversation } from '../../api/use-conversation';
import type { SearchStackScreenProps } from '../../navigation/routes';
import { Button, EmptyState, ErrorState, LoadingState } from '../../ui';
import { ConversationHeader } from './conversation-header';
import { ConversationReader } from './conversation-reader';
import { warmUpLexer } from './markdown/warm-up-lexer';

// This module is preloaded while Search is shown.
void warmUpLexer();

export function ConversationScreen({
  route,
  navigation,
}: SearchStackScreenProps<'Conversation'>): ReactElement {
  const { id, at, ...search } = route.params;
  const words = search.q ?? '';
  const query = useMemo(() => parseQuery(words), [words]);
  const { data, error, refetch } = useConversation(id);
  // 400 answers an address whose id was cut short or mistyped.
  const isGone = hasStatus(error, 404) || hasStatus(error, 400);
  const conversation = isGone ? undefined : data;
  const archiveChanged = useArchiveChanged();

  function returnToSearch(): void {
    navigation.popTo('Search', search);
    // After a deletion on another device, the loaded results still list the conversation.
    if (isGone) void archiveChanged({ deletedConversation: id });
  }

  function renderBody(): ReactElement {
    if (conversation)
      return <ConversationReader conversation={conversation} words={words} query={query} at={at} />;
    if (!error) return <LoadingState label="Loading the conversation" />;
    if (!isGone) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        glyph={SearchX}
        title="Conversation not found"
        message="It was deleted, or it belongs to another account."
      >
        <Button label="Go to Search" variant="secondary" onPress={returnToSearch} />
      </EmptyState>
    );
  }

  return (
    <View key={id} style={styles.screen}>
      <ConversationHeader conversation={conversation} query={query} onLeave={returnToSearch} />
      {renderBody()}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
