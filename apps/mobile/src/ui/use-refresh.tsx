import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useServices } from '../services';
import { IconButton } from './button';
import { useColors } from './theme';
import { useIsWide } from './use-is-wide';

interface Refresh {
  /** For a scroller's `refreshControl`. */
  control: ReactElement<RefreshControlProps>;
  /** For the header in wide layouts, where a mouse can't pull. */
  button: ReactElement | null;
}

export function useRefresh(reload: () => Promise<unknown>): Refresh {
  const { platform } = useServices();
  const colors = useColors();
  const isWide = useIsWide();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    platform.hapticTap();
    setIsRefreshing(true);
    void reload().finally(() => setIsRefreshing(false));
  }

  return {
    control: (
      <platform.RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
    button: isWide ? (
      <IconButton
        label="Refresh"
        glyph={RefreshCw}
        color="muted"
        size={18}
        disabled={isRefreshing}
        onPress={refresh}
      />
    ) : null,
  };
}
