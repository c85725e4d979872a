import type { LinkingOptions } from '@react-navigation/native';
import type { TabParams } from './routes';

// A list is one parameter, so a comma inside an item (a model's name) is escaped.
const joinList = (items: string[]): string =>
  items.map(item => item.replaceAll(',', '%2C')).join(',');
const splitList = (text: string): string[] =>
  text.split(',').map(item => item.replaceAll('%2C', ','));

const parse = { source: splitList, model: splitList, at: Number };
const stringify = { source: joinList, model: joinList };

/** The browser's addresses. A phone registers no scheme, so no link from outside opens the app. */
export const linking: LinkingOptions<TabParams> = {
  prefixes: [],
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
