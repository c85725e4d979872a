import { useQuery } from '@tanstack/react-query';
import { useContext, type ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { makeStyles, Text, useColors } from '../../../ui';
import { inTurn } from '../in-turn';
import { SideScroll } from '../markdown/side-scroll';
import type { Span } from '../markdown/spans';
import { CurrentMarkContext, MatchAnchor } from '../matches/match-anchor';
import type { Drawing, Segment } from './typeset';

/** At this size TeX's small letters are about as tall as those of the text round them. */
const EM = 17;
/** A larger descent would overlap the next line. */
const MAX_DESCENT_EM = 0.4;

interface FormulaProps {
  span: Span;
}

export function InlineFormula({ span }: FormulaProps): ReactElement {
  const em = EM * useWindowDimensions().fontScale;
  const segments = useSegments(span, true);
  if (!segments) return <Source span={span} />;
  return (
    <>
      {segments.map(({ tex, drawing }, index) => (
        <InlineSegment key={index} span={{ ...span, text: tex }} drawing={drawing} em={em} />
      ))}
    </>
  );
}

interface InlineSegmentProps extends FormulaProps {
  drawing: Drawing;
  em: number;
}

/** An inline view's bottom edge is on the baseline, so the descenders overflow the view. */
function InlineSegment({ span, drawing, em }: InlineSegmentProps): ReactElement {
  const styles = useStyles();
  const height = drawing.height * em;
  const descent = Math.min(drawing.depth, MAX_DESCENT_EM) * em;
  return (
    <View style={[styles.inline, { width: drawing.width * em, height: height - descent }]}>
      {/* Positioned from the bottom: with large system text, Android enlarges inline views. */}
      <Picture
        span={span}
        svg={drawing.svg}
        style={[styles.inlinePicture, { height, bottom: -descent }]}
      />
    </View>
  );
}

export function DisplayFormula({ span }: FormulaProps): ReactElement {
  const styles = useStyles();
  const em = EM * useWindowDimensions().fontScale;
  const drawing = useSegments(span, false)?.[0]?.drawing;
  const isCurrent = useContext(CurrentMarkContext) === span.mark;
  return (
    <View>
      {isCurrent && <MatchAnchor />}
      {drawing ? (
        <SideScroll style={styles.display}>
          <Picture
            span={span}
            svg={drawing.svg}
            style={{ width: drawing.width * em, height: Math.ceil(drawing.height * em) }}
          />
        </SideScroll>
      ) : (
        <Source span={span} />
      )}
    </View>
  );
}

function useSegments({ text, math }: Span, canWrap: boolean): Segment[] | null | undefined {
  return useQuery({
    queryKey: ['formula', math, canWrap, text],
    async queryFn({ signal }) {
      const { typesetSegments } = await import('./typeset');
      return inTurn(() => typesetSegments(text, { display: math === 'display', canWrap }), signal);
    },
    staleTime: Infinity,
  }).data;
}

interface PictureProps extends FormulaProps {
  svg: string;
  style: StyleProp<ViewStyle>;
}

function Picture({ span, svg, style }: PictureProps): ReactElement {
  const styles = useStyles();
  const { text } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={span.text}
      style={[style, span.mark !== undefined && styles.marked]}
    >
      <SvgXml xml={svg} width="100%" height="100%" color={text} />
    </View>
  );
}

/** Shown until the formula is drawn, and for good if it can't be. */
function Source({ span }: FormulaProps): ReactElement {
  const styles = useStyles();
  return (
    <Text selectable variant="code" style={span.mark !== undefined && styles.marked}>
      {span.text}
    </Text>
  );
}

const useStyles = makeStyles(colors => ({
  inline: { maxWidth: '100%' },
  inlinePicture: { position: 'absolute', left: 0, right: 0 },
  display: { alignItems: 'center', paddingVertical: 4 },
  marked: { backgroundColor: colors.match, borderRadius: 3 },
}));
