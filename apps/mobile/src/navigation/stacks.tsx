import { useIsFocused } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ImportScreen } from '../features/import/import-screen';
import { LocalSourcesScreen } from '../features/local-sources/local-sources-screen';
import { SearchScreen } from '../features/search/search-screen';
import { lazyScreen, makeStyles, useIsWide } from '../ui';
import { CrashBoundary } from './crash-boundary';
import { InertView } from './inert-view';
import type { ImportStackParams, SearchStackParams } from './routes';
import { SplitPanes } from './split-panes';

// Its Markdown reader is too large to belong in the first screen's download.
const ConversationScreen = lazyScreen(
  async () => (await import('../features/conversation/conversation-screen')).ConversationScreen
);

const Searching = createNativeStackNavigator<SearchStackParams>();
const Importing = createNativeStackNavigator<ImportStackParams>();
const NO_HEADER = { headerShown: false };

// In a browser the stack hides the screen under a card with `display: none`, which resets the
// result list's scroll offset. The screen under a transparent modal keeps its layout.
const CONVERSATION_OPTIONS: NativeStackNavigationOptions = {
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

function SearchStackFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  return (
    <InertView isInert={!isFocused && !isWide} style={styles.frame}>
      <CrashBoundary>{children}</CrashBoundary>
    </InertView>
  );
}

export function SearchStack(): ReactElement {
  useEffect(() => ConversationScreen.preload(), []);
  return (
    <Searching.Navigator
      screenOptions={NO_HEADER}
      layout={props => <SplitPanes {...props} />}
      screenLayout={({ children }) => <SearchStackFrame>{children}</SearchStackFrame>}
    >
      <Searching.Screen name="Search" component={SearchScreen} />
      <Searching.Screen
        name="Conversation"
        component={ConversationScreen}
        options={CONVERSATION_OPTIONS}
      />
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

const useStyles = makeStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
