import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { ConversationParams, TabParams } from './routes';

// React Navigation parses a repeated parameter as an array, and a single one as a string.
const parseList = (value: string): string[] => [value];

// React Navigation omits a parameter whose text is "undefined", which is a common search term.
// The trailing space keeps it in the URL, and parsing trims it.
const stringifyQuery = (query?: string): string =>
  query === 'undefined' ? 'undefined ' : String(query);
const parseQuery = (value: string): string => value.trim();

const parse = { q: parseQuery, source: parseList, model: parseList, at: Number };
const stringify = { q: stringifyQuery };

/** Also gives the search parameters in a conversation's URL to the Search route beneath it. */
const getStateWithSearch: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [search, conversation] = state?.routes[0]?.state?.routes ?? [];
  if (search?.name !== 'Search' || !conversation) return state;

  const { id, at, ...params } = conversation.params as ConversationParams;
  const routes = [{ ...search, params }, conversation];
  return { routes: [{ name: 'SearchTab', state: { index: 1, routes } }] };
};

/** The browser's URLs. The phone app registers no URL scheme, so no external link opens it. */
export const linking: LinkingOptions<TabParams> = {
  prefixes: [],
  getStateFromPath: getStateWithSearch,
  config: {
    path: 'app',
    screens: {
      SearchTab: {
        initialRouteName: 'Search',
        screens: {
          Search: { path: 'search', parse, stringify },
          Conversation: { path: 'conversations/:id', parse, stringify },
        },
      },
      ImportTab: {
        initialRouteName: 'Import',
        screens: { Import: 'import', LocalSources: 'import/local-sources' },
      },
      Insights: 'insights',
      Settings: 'settings',
    },
  },
};
