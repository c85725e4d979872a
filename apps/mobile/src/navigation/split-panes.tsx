import type { NavigationState } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, makeStyles, useIsWide } from '../ui';

interface SplitPanesProps {
  state: Pick<NavigationState, 'routes'>;
  descriptors: Record<string, { render(): ReactElement }>;
  /** The ordinary stack, for narrow screens. */
  children: ReactNode;
}

/** Lays the search stack out side by side where there is room, with the same routes and history. */
export function SplitPanes({ state, descriptors, children }: SplitPanesProps): ReactNode {
  const styles = useStyles();
  if (!useIsWide()) return children;

  const [results, ...opened] = state.routes;
  const conversation = opened.at(-1);
  return (
    <View style={styles.panes}>
      <View style={styles.results}>{results && descriptors[results.key]?.render()}</View>
      <View key={conversation?.key} style={styles.conversation}>
        {conversation ? (
          descriptors[conversation.key]?.render()
        ) : (
          <EmptyState
            glyph={MessagesSquare}
            title="Nothing open"
            message="Choose a conversation to read it here."
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  results: { width: '46%', maxWidth: 410, borderEndWidth: 1, borderColor: colors.border },
  conversation: { flex: 1 },
}));
