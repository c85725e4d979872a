import type { Snippet } from '@aforesaid/contract';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { makeStyles } from '../../ui';

/** Text with its matches highlighted, to go inside a `Text`. */
export function MarkedText({ text, marks }: Snippet): ReactNode {
  const styles = useStyles();
  const pieces: ReactNode[] = [];
  let position = 0;
  for (const [start, end] of marks) {
    pieces.push(
      text.slice(position, start),
      <Text key={start} testID="match" style={styles.match}>
        {text.slice(start, end)}
      </Text>
    );
    position = end;
  }
  return [...pieces, text.slice(position)];
}

const useStyles = makeStyles(colors => ({
  match: { backgroundColor: colors.match, color: colors.onMatch, fontWeight: '600' },
}));
