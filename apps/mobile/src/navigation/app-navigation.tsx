import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { InsightsScreen } from '../features/insights/insights-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { useColors, useIsWide, useScheme } from '../ui';
import { linking } from './linking';
import type { TabParams } from './routes';
import { ImportStack, SearchStack } from './stacks';
import { TabBar } from './tab-bar';
import { TabFrame } from './tab-frame';

const Tabs = createBottomTabNavigator<TabParams>();

interface AppNavigationProps {
  initialState: InitialState | undefined;
  onState(state: InitialState): void;
}

export function AppNavigation({ initialState, onState }: AppNavigationProps): ReactElement {
  const isWide = useIsWide();
  const container = useNavigationContainerRef<TabParams>();

  function reportState(): void {
    const state = container.getRootState();
    if (state) onState(state);
  }

  return (
    <NavigationContainer
      ref={container}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={initialState}
      onReady={reportState}
      onStateChange={reportState}
      // Only the screen's name: a browser keeps page titles in its history.
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Aforesaid`,
      }}
    >
      <Tabs.Navigator
        // A browser's Back retraces every tab. Android's returns to Search, then leaves the app.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        tabBar={props => <TabBar {...props} />}
        screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      >
        <Tabs.Screen name="SearchTab" component={SearchStack} />
        <Tabs.Screen name="ImportTab" component={ImportStack} />
        <Tabs.Screen name="Insights" component={InsightsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const dark = useScheme() === 'dark';
  const colors = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    }),
    [dark, colors]
  );
}
