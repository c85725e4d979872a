import type { Conversation } from '@aforesaid/contract';
import type { Query } from '@aforesaid/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/session-provider';
import { countOf, formatDate, formatModel } from '../../lib/format';
import { BackLink, COLUMN_WIDTH, GUTTER, Note, SourceBadge, Text, useIsWide } from '../../ui';
import { ConversationActions } from './conversation-actions';
import { Marker } from './markdown/marker';
import { Spans } from './markdown/span-view';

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
  const summary = conversation && <Summary conversation={conversation} query={query} />;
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

function Summary({
  conversation,
  query,
}: {
  conversation: Conversation;
  query: Query;
}): ReactElement {
  const { title, source, model, createdAt, messageCount } = conversation;
  // A local model can be named by its whole path.
  const facts = [
    formatModel(model).split('/').at(-1),
    formatDate(createdAt),
    countOf(messageCount, 'message'),
  ];
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        <Spans spans={new Marker(query).mark([{ text: title }])} />
      </Text>
      <View style={styles.facts}>
        <SourceBadge source={source} />
        <Text variant="detail" color="muted" style={styles.lead}>
          {facts.join(' · ')}
        </Text>
      </View>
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
  summary: { gap: 6 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
