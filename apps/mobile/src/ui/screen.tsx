import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { COLUMN_WIDTH, GUTTER, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  ref?: Ref<ScrollView>;
}

/** A scrolling column of cards. The navigation around it handles the safe areas. */
export function Screen(props: ScreenProps): ReactElement {
  return (
    <ScrollView
      {...props}
      contentContainerStyle={styles.column}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** `children` are actions at the end of the line. */
export function ScreenTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function BackLink({ to, onPress }: { to: string; onPress(): void }): ReactElement {
  return (
    <Touchable aria-label={`Back to ${to}`} onPress={() => onPress()} style={styles.back}>
      <Icon glyph={ChevronLeft} color="primary" size={24} />
      <Text color="primary">{to}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
    gap: 12,
  },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  title: { flex: 1 },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    marginStart: -4,
  },
});
