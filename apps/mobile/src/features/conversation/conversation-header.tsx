import type { Conversation } from '@aforesaid/contract';
import type { Query } from '@aforesaid/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/session-provider';
import { BackLink, COLUMN_WIDTH, GUTTER, Note, useIsWide } from '../../ui';
import { ConversationActions } from './conversation-actions';
import { ConversationSummary } from './conversation-summary';

interface ConversationHeaderProps {
  conversation: Conversation | undefined;
  query: Query;
  onLeave(): void;
}

export function ConversationHeader({
  conversation,
  query,
  onLeave,
}: ConversationHeaderProps): ReactElement {
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const summary = conversation && <ConversationSummary conversation={conversation} query={query} />;
  return (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      <View style={styles.bar}>
        <View style={styles.lead}>
          {isWide ? summary : <BackLink to="Search" onPress={onLeave} />}
        </View>
        {conversation && <ConversationActions conversation={conversation} onDeleted={onLeave} />}
      </View>
      {!isWide && summary}
      {conversation && !isOnline && <Note>Deleting needs a connection.</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    gap: 6,
  },
  wideHeader: { paddingTop: 24 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  lead: { flex: 1 },
});
