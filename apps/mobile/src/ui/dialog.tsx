import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { describeError } from '../lib/describe-error';
import { Button } from './button';
import { ErrorText } from './notices';
import { Overlay } from './overlay';
import { Text } from './text';
import { GUTTER, makeStyles, RADIUS } from './theme';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  /** The mutation that confirming starts: the dialog shows its spinner and its error. */
  progress?: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** A question with Cancel and one action. It is open for as long as it is rendered. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, message, progress, onCancel } = props;
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onCancel}>
      <View style={styles.centre}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="muted">{message}</Text>}
          {props.children}
          <ErrorText message={progress?.error && describeError(progress.error)} />
          <View style={styles.actions}>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={() => onCancel()}
              style={styles.action}
            />
            <Button
              label={props.confirmLabel}
              variant={props.destructive ? 'danger' : 'primary'}
              disabled={props.confirmDisabled}
              busy={progress?.isPending}
              onPress={() => props.onConfirm()}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(colors => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.bubble,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { padding: 20, gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10, marginTop: 8 },
  action: { flexGrow: 1 },
}));
