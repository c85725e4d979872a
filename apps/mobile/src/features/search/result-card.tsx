import type { SearchResult } from '@aforesaid/contract';
import { findMarks, type Query } from '@aforesaid/text';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOf, formatModel, formatShortDate } from '../../lib/format';
import { Card, makeStyles, RADIUS, SourceBadge, Text, Touchable } from '../../ui';
import { MarkedText } from './marked-text';
import type { ResultFocus } from './use-search-keys';

interface ResultCardProps {
  result: SearchResult;
  query: string;
  parsedQuery: Query;
  isOpen: boolean;
  focus: ResultFocus;
  onOpen(result: SearchResult, query: string): void;
}

export const ResultCard = memo(function ResultCard(props: ResultCardProps): ReactElement {
  const { result, query, parsedQuery, isOpen, focus, onOpen } = props;
  const { title, snippet, matchCount } = result;
  const styles = useStyles();

  return (
    <Touchable
      {...focus.propsFor(result.conversationId)}
      testID="result"
      aria-current={isOpen}
      onPress={() => onOpen(result, query)}
      style={styles.result}
    >
      <Card style={[styles.card, isOpen && styles.open]}>
        <View style={styles.titleLine}>
          <Text variant="strong" numberOfLines={2} style={styles.fills}>
            <MarkedText text={title} marks={findMarks(title, parsedQuery)} />
          </Text>
          <Text variant="detail" color="muted">
            {formatShortDate(result.createdAt)}
          </Text>
        </View>
        {snippet.text !== '' && (
          <Text color="muted" numberOfLines={2} style={styles.snippet}>
            <MarkedText {...snippet} />
          </Text>
        )}
        <View style={styles.facts}>
          <SourceBadge source={result.source} />
          <Text variant="detail" color="muted" numberOfLines={1} style={styles.fills}>
            {formatModel(result.model)}
          </Text>
          {matchCount > 0 && (
            <Text variant="detail" color="muted">
              {countOf(matchCount, 'match', 'matches')}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  result: { marginBottom: 12, borderRadius: RADIUS.card },
  card: { gap: 6 },
  open: { borderColor: colors.primary },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  snippet: { fontSize: 14, lineHeight: 20 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fills: { flex: 1 },
}));
