import { useContext, type ReactElement } from 'react';
import {
  Platform,
  Text,
  type GestureResponderEvent,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { useServices } from '../../../services';
import { FONTS, makeStyles, tint, useColors, useToast } from '../../../ui';
import { CurrentMarkContext, MatchAnchor } from '../matches/match-anchor';
import { InlineFormula } from '../math/formula';
import { InkContext } from './ink';
import type { Span } from './spans';

/**
 * iOS takes a paragraph's line height and alignment from its first character, and an inline view
 * has no text attributes. A zero-width space before the view supplies them.
 */
const INLINE_VIEW_PREFIX = Platform.OS === 'ios' ? '\u200b' : null;

/** The children of a `Text`. */
export function Spans({ spans }: { spans: Span[] }): ReactElement {
  const currentMark = useContext(CurrentMarkContext);
  const anchorIndex = spans.findIndex(({ mark }) => mark === currentMark);
  return (
    <>
      {spans.flatMap((span, index) => [
        index === anchorIndex || span.math ? INLINE_VIEW_PREFIX : null,
        index === anchorIndex && <MatchAnchor key="anchor" />,
        <SpanView key={index} span={span} isCurrent={span.mark === currentMark} />,
      ])}
    </>
  );
}

function SpanView({ span, isCurrent }: { span: Span; isCurrent: boolean }): ReactElement | string {
  const styles = useStyles();
  if (span.math) return <InlineFormula span={span} />;

  const isMarked = span.mark !== undefined;
  const style = [
    span.isBold && styles.bold,
    span.isItalic && styles.italic,
    span.isStruck && styles.struck,
    span.isCode && styles.code,
    span.color !== undefined && { color: span.color },
    isMarked && styles.marked,
    isCurrent && styles.underlined,
  ].filter(Boolean);
  const testID = isMarked ? (isCurrent ? 'current-match' : 'match') : undefined;

  if (span.href) return <Link href={span.href} text={span.text} style={style} testID={testID} />;
  if (style.length === 0) return span.text;
  return (
    <Text style={style} testID={testID}>
      {span.text}
    </Text>
  );
}

interface LinkProps {
  href: string;
  text: string;
  style: StyleProp<TextStyle>;
  testID?: string;
}

function Link({ href, text, style, testID }: LinkProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[useContext(InkContext).link];
  const { platform } = useServices();
  const showToast = useToast();
  // In a browser these make a real link, with its address on hover and Enter to open it.
  const anchor = { href, hrefAttrs: { rel: 'noreferrer' } };

  function open(event: GestureResponderEvent): void {
    event.preventDefault();
    platform.openLink(href).catch(() => showToast({ message: "Couldn't open this link." }));
  }

  return (
    <Text
      {...anchor}
      role="link"
      onPress={open}
      style={[styles.underlined, { color }, style]}
      testID={testID}
    >
      {text}
    </Text>
  );
}

const useStyles = makeStyles(colors => ({
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  underlined: { textDecorationLine: 'underline' },
  code: {
    fontFamily: FONTS.code,
    fontSize: 13,
    backgroundColor: tint(colors.text),
  },
  marked: {
    backgroundColor: colors.match,
    color: colors.onMatch,
    fontWeight: '600',
    borderRadius: 3,
  },
}));
