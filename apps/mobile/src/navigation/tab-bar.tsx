import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions, getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon, Logo, makeStyles, Text, Touchable, useIsWide, type Glyph } from '../ui';
import type { TabParams } from './routes';

const TABS: Record<keyof TabParams, { label: string; glyph: Glyph }> = {
  SearchTab: { label: 'Search', glyph: Search },
  ImportTab: { label: 'Import', glyph: Download },
  Insights: { label: 'Insights', glyph: ChartColumn },
  Settings: { label: 'Settings', glyph: Settings },
};

/** Bottom tabs on a phone, a sidebar where there is room. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const isWide = useIsWide();
  const current = state.routes[state.index];

  function select(route: Route<string>): void {
    // The event is what makes a second tap return to the top of the tab.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current)
      navigation.dispatch({
        ...CommonActions.navigate(route.name, route.params),
        target: state.key,
      });
  }

  const tabs = state.routes.map(route => {
    const { label, glyph } = TABS[route.name as keyof TabParams];
    const isSelected = route === current;
    const color = isSelected ? 'primary' : 'muted';
    return (
      <Touchable
        key={route.key}
        // iOS has no accessibility trait for the role `tab`.
        role={Platform.OS === 'ios' ? 'button' : 'tab'}
        aria-selected={isSelected}
        onPress={() => select(route)}
        style={isWide ? [styles.sideTab, isSelected && styles.selected] : styles.bottomTab}
      >
        <Icon glyph={glyph} color={color} size={isWide ? 20 : 22} />
        <Text
          variant={isWide ? 'strong' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      </Touchable>
    );
  });

  if (isWide) {
    return (
      <View
        role="navigation"
        style={[styles.sidebar, { paddingTop: insets.top, paddingLeft: insets.left }]}
      >
        <View style={styles.brand}>
          <Logo size={28} />
          <Text variant="heading">Aforesaid</Text>
        </View>
        <View role="tablist" style={styles.sideTabs}>
          {tabs}
        </View>
      </View>
    );
  }

  if (current && getFocusedRouteNameFromRoute(current) === 'Conversation') return null;
  return (
    <View
      role="navigation"
      style={[
        styles.bottomBar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.bottomTabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bottomBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
  sidebar: { borderEndWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 24, paddingBottom: 20 },
  sideTabs: { width: 219, paddingHorizontal: 12 },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 8,
  },
  selected: { backgroundColor: colors.raised },
}));
