import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TabParams } from '../../navigation/routes';
import { Button, EmptyState, ErrorState, LoadingState } from '../../ui';
import { hasFilters, NO_FILTERS } from './search-params';
import { useModels } from './use-models';
import type { SearchResults } from './use-search-results';
import type { SearchRoute } from './use-search-route';

interface NoResultsProps {
  route: SearchRoute;
  search: SearchResults;
}

/** Says why the list is empty, and what to do next. */
export function NoResults({ route, search }: NoResultsProps): ReactElement {
  if (search.error && !search.isFetching) {
    return <ErrorState error={search.error} onRetry={search.rerun} />;
  }
  if (!search.found || search.isSearching) return <LoadingState label="Loading results" />;
  if (!route.params.q && !hasFilters(route.params)) return <EmptyArchive />;
  return <NoMatches route={route} suggestion={search.found.suggestion} />;
}

function EmptyArchive(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParams>>();
  return (
    <EmptyState
      glyph={Archive}
      title="Your archive is empty"
      message="Bring in your chats from ChatGPT, Claude or Gemini, and find any message here."
    >
      <Button
        label="Import your first export"
        onPress={() => navigation.navigate('ImportTab', { screen: 'Import', pop: true })}
      />
    </EmptyState>
  );
}

interface NoMatchesProps {
  route: SearchRoute;
  suggestion: string | null;
}

function NoMatches({ route: { params, change }, suggestion }: NoMatchesProps): ReactElement {
  const models = useModels();
  const isFiltered = hasFilters(params);
  const mayBeEmpty = !models.data?.length;
  if (mayBeEmpty && models.isFetching) return <LoadingState label="Loading results" />;
  if (mayBeEmpty && models.isSuccess) return <EmptyArchive />;

  // The plain View keeps this at the top, where the keyboard doesn't cover it.
  return (
    <View>
      <EmptyState
        glyph={SearchX}
        title="No matches"
        message={
          isFiltered ? 'Nothing fits this search and its filters.' : 'Try fewer or other words.'
        }
      >
        {suggestion !== null && (
          <Button
            variant="link"
            label={`Did you mean ${suggestion}?`}
            onPress={() => change({ q: suggestion })}
          />
        )}
        <Button
          variant="secondary"
          label="Clear filters"
          onPress={() => change(isFiltered ? NO_FILTERS : { q: undefined })}
        />
      </EmptyState>
    </View>
  );
}
