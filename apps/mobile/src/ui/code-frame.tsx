import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../services';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS } from './theme';
import { useToast } from './toast';
import { Touchable } from './touchable';

const TICK_MS = 2000;

interface CodeFrameProps {
  /** The language, or what the code is. */
  title: ReactNode;
  /** What the button copies, and its spoken name. */
  copy: CopyButtonProps;
  children: ReactNode;
}

/** A box with a title and a copy button. Its content brings its own padding. */
export function CodeFrame({ title, copy, children }: CodeFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <Text variant="detail" color="muted" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <CopyButton {...copy} />
      </View>
      {children}
    </View>
  );
}

interface CopyButtonProps {
  text: string;
  label: string;
}

export function CopyButton({ text, label }: CopyButtonProps): ReactElement {
  const styles = useStyles();
  const { platform } = useServices();
  const showToast = useToast();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;

  useEffect(() => {
    if (copiedText === null) return;
    const timer = setTimeout(() => setCopiedText(null), TICK_MS);
    return () => clearTimeout(timer);
  }, [copiedText]);

  async function copy(): Promise<void> {
    try {
      await platform.copyText(text);
      platform.hapticTap();
      setCopiedText(text);
    } catch {
      showToast({ message: "Couldn't copy. Select the text and copy it yourself." });
    }
  }

  return (
    <Touchable aria-label={isCopied ? 'Copied' : label} onPress={copy} style={styles.button}>
      <Icon glyph={isCopied ? Check : Copy} color="muted" size={16} />
      <Text variant="detail" color="muted">
        {isCopied ? 'Copied' : 'Copy'}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    borderRadius: RADIUS.code,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.code,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1, paddingStart: 12 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
}));
