import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS } from '../../../ui';
import { BLOCK_GAP } from '../markdown/blocks-view';
import type { PieceRow } from './rows';

const OUTLINE = 2;
const SPEAKERS = { prompt: 'You', answer: 'Assistant', aside: undefined };

interface BubbleProps {
  ref: Ref<View>;
  row: PieceRow;
  isOutlined: boolean;
  /** The content has its own frame, so the bubble adds only the outline. */
  isFrameless: boolean;
  children: ReactNode;
}

/** A message's bubble, or one slice of it: the rows of a long message join up into one shape. */
export function Bubble({ ref, row, isOutlined, isFrameless, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  const { type, isFirst, isLast } = row;
  const frameStyle = [
    styles.slice,
    styles[type],
    isFirst && styles.top,
    isLast && styles.bottom,
    !(isFirst && isLast) && styles.wide,
  ];
  return (
    <View
      ref={ref}
      role="article"
      aria-label={SPEAKERS[type]}
      testID={isOutlined ? 'matched-message' : undefined}
      style={[
        isFrameless ? styles.frameless : frameStyle,
        isOutlined && (type === 'prompt' ? styles.outlinedPrompt : styles.outlined),
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  slice: {
    borderLeftWidth: OUTLINE,
    borderRightWidth: OUTLINE,
    paddingHorizontal: 16 - OUTLINE,
    paddingBottom: BLOCK_GAP,
  },
  top: {
    marginTop: 6,
    paddingTop: 10 - OUTLINE,
    borderTopWidth: OUTLINE,
    borderTopLeftRadius: RADIUS.bubble,
    borderTopRightRadius: RADIUS.bubble,
  },
  bottom: {
    marginBottom: 6,
    paddingBottom: 10 - OUTLINE,
    borderBottomWidth: OUTLINE,
    borderBottomLeftRadius: RADIUS.bubble,
    borderBottomRightRadius: RADIUS.bubble,
  },
  prompt: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  answer: { backgroundColor: colors.raised, borderColor: colors.raised },
  aside: { backgroundColor: colors.surface, borderColor: colors.raised },
  frameless: {
    marginVertical: 6,
    borderWidth: OUTLINE,
    borderRadius: RADIUS.code + OUTLINE,
    borderColor: 'transparent',
  },
  wide: { width: '100%' },
  outlined: { borderColor: colors.primary },
  outlinedPrompt: { borderColor: colors.text },
}));
