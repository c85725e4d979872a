import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ImportScreen } from '../features/import/import-screen';
import { LocalSourcesScreen } from '../features/local-sources/local-sources-screen';
import { SearchScreen } from '../features/search/search-screen';
import { lazyScreen } from '../ui';
import { CrashBoundary } from './crash-boundary';
import type { ImportStackParams, SearchStackParams } from './routes';
import { SplitPanes } from './split-panes';

// Its Markdown reader is too large to belong in the first screen's download.
const ConversationScreen = lazyScreen(
  async () => (await import('../features/conversation/conversation-screen')).ConversationScreen
);

const Searching = createNativeStackNavigator<SearchStackParams>();
const Importing = createNativeStackNavigator<ImportStackParams>();
const NO_HEADER = { headerShown: false };

export function SearchStack(): ReactElement {
  return (
    <Searching.Navigator
      screenOptions={NO_HEADER}
      layout={props => <SplitPanes {...props} />}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      <Searching.Screen name="Search" component={SearchScreen} />
      <Searching.Screen name="Conversation" component={ConversationScreen} />
    </Searching.Navigator>
  );
}

export function ImportStack(): ReactElement {
  return (
    <Importing.Navigator screenOptions={NO_HEADER}>
      <Importing.Screen name="Import" component={ImportScreen} />
      <Importing.Screen
        name="LocalSources"
        component={LocalSourcesScreen}
        options={{ title: 'Local sources' }}
      />
    </Importing.Navigator>
  );
}
