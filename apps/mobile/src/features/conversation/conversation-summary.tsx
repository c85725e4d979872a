import type { Conversation } from '@aforesaid/contract';
import type { Query } from '@aforesaid/text';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { countOf, formatDate, formatModel } from '../../lib/format';
import { SourceBadge, Text } from '../../ui';
import { Marker } from './markdown/marker';
import { Spans } from './markdown/span-view';

/** The summary does not scroll, so at a larger scale it would leave no space for the messages. */
const MAX_FONT_SCALE = 1.5;
const MAX_EXPANDED_TITLE_LINES = 8;
/** Window sizes in points, at a font scale of 1. */
const MIN_HEIGHT_FOR_TWO_LINES = 600;
const MIN_WIDTH_FOR_MESSAGE_COUNT = 360;

const METADATA_TEXT = {
  variant: 'detail',
  color: 'muted',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

interface ConversationSummaryProps {
  conversation: Conversation;
  query: Query;
}

/** The title and metadata, truncated until pressed. Screen readers always read the full text. */
export function ConversationSummary({
  conversation,
  query,
}: ConversationSummaryProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const titleLineCount = height / fontScale < MIN_HEIGHT_FOR_TWO_LINES ? 1 : 2;
  const showsMessageCount = width / fontScale >= MIN_WIDTH_FOR_MESSAGE_COUNT;

  const model = formatModel(conversation.model);
  const date = formatDate(conversation.createdAt);
  const messageCount = countOf(conversation.messageCount, 'message');

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.summary}
    >
      <Text
        role="heading"
        variant="heading"
        numberOfLines={isExpanded ? MAX_EXPANDED_TITLE_LINES : titleLineCount}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        <Spans spans={new Marker(query).mark([{ text: conversation.title }])} />
      </Text>
      <View style={styles.metadata}>
        <SourceBadge source={conversation.source} />
        {isExpanded ? (
          <Text {...METADATA_TEXT} style={styles.model}>
            {`${model}\n${date} · ${messageCount}`}
          </Text>
        ) : (
          <>
            <Text {...METADATA_TEXT} numberOfLines={1} style={styles.model}>
              {/* A local model's name can be a file path. */}
              {model.split('/').at(-1)}
            </Text>
            <Text {...METADATA_TEXT} style={styles.date}>
              {showsMessageCount ? ` · ${date} · ${messageCount}` : ` · ${date}`}
            </Text>
          </>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  metadata: { flexDirection: 'row', alignItems: 'center' },
  model: { flexShrink: 1, marginStart: 8 },
  date: { flexShrink: 0 },
});
