import { UnreachableError } from '@aforesaid/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '../lib/describe-error';
import { Button } from './button';
import { IconTile, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message?: string;
  /** What to do next: usually a button. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile glyph={glyph} size={56} />
      <Text role="heading" aria-level={2} variant="heading" style={styles.centred}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" style={[styles.centred, styles.message]}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { primary } = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible aria-label={label} size="large" color={primary} />
    </View>
  );
}

/** Stands in for content that couldn't be loaded, offline or for any other reason. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const notice =
    error instanceof UnreachableError
      ? { glyph: WifiOff, title: 'No connection', message: 'This loads when you are back online.' }
      : { glyph: CircleAlert, title: "Couldn't load this", message: describeError(error) };
  return (
    <EmptyState {...notice}>
      <Button label="Try again" variant="secondary" onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** An error beside the field or button that caused it. */
export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}

/** Small print, such as why an action is disabled. */
export function Note({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="detail" color="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  centred: { textAlign: 'center' },
  message: { maxWidth: 320, marginTop: -6, marginBottom: 4 },
});
