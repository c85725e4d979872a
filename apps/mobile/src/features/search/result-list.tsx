import type { SearchResult } from '@aforesaid/contract';
import { parseQuery } from '@aforesaid/text';
import { useCallback, useMemo, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { describeError } from '../../lib/describe-error';
import { useServices } from '../../services';
import { Button, ErrorText, GUTTER, Note, Text, useColors } from '../../ui';
import { describeResults } from './describe-results';
import { NoResults } from './no-results';
import { ResultCard } from './result-card';
import type { ResultFocus } from './use-search-keys';
import type { SearchResults } from './use-search-results';
import type { SearchRoute } from './use-search-route';

interface ResultListProps extends Pick<FlatListProps<SearchResult>, 'refreshControl'> {
  route: SearchRoute;
  search: SearchResults;
  focus: ResultFocus;
}

const keyOf = (result: SearchResult): string => result.conversationId;

export function ResultList({
  route,
  search,
  focus,
  refreshControl,
}: ResultListProps): ReactElement {
  const { desktop } = useServices().platform;
  const { openId, open } = route;
  const { found } = search;
  const query = found?.query ?? '';
  const parsedQuery = useMemo(() => parseQuery(query), [query]);

  const renderItem = useCallback(
    ({ item }: { item: SearchResult }) => (
      <ResultCard
        result={item}
        query={query}
        parsedQuery={parsedQuery}
        isOpen={item.conversationId === openId}
        focus={focus}
        onOpen={open}
      />
    ),
    [query, parsedQuery, openId, focus, open]
  );

  return (
    <FlatList
      // A new search starts at the top, and paints one screenful before the rest.
      key={found?.key}
      role="region"
      aria-label="Results"
      data={found?.results}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      onEndReached={() => search.error || search.loadMore()}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      // In a browser this would take the focus from the field on any scroll, even a scripted one.
      keyboardDismissMode={desktop ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Summary search={search} />}
      ListEmptyComponent={<NoResults route={route} search={search} />}
      ListFooterComponent={<NextPage search={search} />}
    />
  );
}

function Summary({ search }: { search: SearchResults }): ReactElement | null {
  const { found, error, failedToLoadMore } = search;
  if (!found?.results.length) return null;
  return (
    <View style={styles.summary}>
      <Text role="status" variant="detail" color="muted">
        {describeResults(found)}
      </Text>
      {error && !failedToLoadMore && (
        <ErrorText message={`Couldn't refresh. ${describeError(error)}`} />
      )}
    </View>
  );
}

function NextPage({ search }: { search: SearchResults }): ReactElement | null {
  const { primary } = useColors();
  if (!search.found?.nextCursor) return null;
  return (
    <View style={styles.footer}>
      {search.error && !search.isFetching ? (
        <>
          <Note>{describeError(search.error)}</Note>
          <Button variant="link" label="Load more" onPress={search.loadMore} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading more results" color={primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 4 },
  summary: { paddingTop: 2, paddingBottom: 10 },
  footer: { alignItems: 'center', paddingTop: 4, paddingBottom: 12 },
});
