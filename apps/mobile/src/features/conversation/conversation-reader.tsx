import type { Conversation } from '@aforesaid/contract';
import type { Query } from '@aforesaid/text';
import MessageSquareDashed from 'lucide-react-native/icons/message-square-dashed';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, GUTTER, makeStyles, useIsWide } from '../../ui';
import { MATCH_BAR_SPACE, MatchBar } from './matches/match-bar';
import { useMatches } from './matches/use-matches';
import { MessageList } from './messages/message-list';
import { toRows } from './messages/rows';

interface ConversationReaderProps {
  conversation: Conversation;
  /** The query as it was typed. */
  words: string;
  query: Query;
  at: number | undefined;
}

/** The messages, and the bar that steps through the matches in them. */
export function ConversationReader({
  conversation,
  words,
  query,
  at,
}: ConversationReaderProps): ReactElement {
  const styles = useStyles();
  const messages = useMemo(() => conversation.messages.map(toRows), [conversation.messages]);
  const matches = useMatches({ conversation, messages, query, at });
  const insets = useSafeAreaInsets();
  const bottom = GUTTER + (useIsWide() ? 0 : insets.bottom);
  const hasBar = query.required.length > 0 && matches.total !== 0;

  if (messages.length === 0) {
    return (
      <EmptyState
        glyph={MessageSquareDashed}
        title="No messages"
        message="Only the title of this conversation was saved."
      />
    );
  }
  return (
    <View style={styles.reader}>
      <MessageList
        messages={messages}
        query={query}
        current={matches.current}
        endSpace={bottom + (hasBar ? MATCH_BAR_SPACE : 0)}
      />
      {hasBar && <MatchBar words={words} matches={matches} bottom={bottom} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  reader: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
