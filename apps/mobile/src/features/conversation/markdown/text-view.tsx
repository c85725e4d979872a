import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../../../ui';
import type { TextBlock } from './blocks';
import { addDirectionMarks } from './direction';
import { InkContext } from './ink';
import { Spans } from './span-view';

interface TextViewProps {
  block: TextBlock;
  style?: StyleProp<TextStyle>;
}

export function TextView({ block, style }: TextViewProps): ReactElement {
  const { isRtl, headingLevel } = block;
  // Android ignores `writingDirection` and takes each line's direction from its first letter.
  const spans = Platform.OS === 'android' ? addDirectionMarks(block.spans, isRtl) : block.spans;
  // The conversation's title is the only first-level heading.
  const heading =
    headingLevel && ({ role: 'heading', 'aria-level': Math.min(headingLevel + 1, 6) } as const);
  return (
    <Text
      {...heading}
      selectable
      color={useContext(InkContext).text}
      style={[
        headingLevel !== undefined && (HEADINGS[headingLevel - 1] ?? styles.minorHeading),
        isRtl ? styles.rightToLeft : styles.leftToRight,
        spans.some(span => span.math) && styles.withFormulas,
        style,
      ]}
    >
      <Spans spans={spans} />
    </Text>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  // On a phone, a line of fixed height doesn't grow round a tall formula.
  withFormulas: Platform.select({ web: {}, default: { lineHeight: undefined } }),
  firstHeading: { fontSize: 20, lineHeight: 27, fontWeight: '700', marginTop: 4 },
  secondHeading: { fontSize: 18, lineHeight: 25, fontWeight: '600', marginTop: 4 },
  minorHeading: { fontSize: 16, lineHeight: 23, fontWeight: '600', marginTop: 4 },
});

const HEADINGS = [styles.firstHeading, styles.secondHeading];
