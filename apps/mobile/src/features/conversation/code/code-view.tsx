import { skipToken, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CodeFrame, Text, useScheme } from '../../../ui';
import type { CodeBlock, CodeExcerpt } from '../markdown/blocks';
import { SideScroll } from '../markdown/side-scroll';
import { Spans } from '../markdown/span-view';
import { overlay, type Overlay } from '../markdown/spans';
import { runWhenScrollIdle } from '../scroll-idle';
import { grammarFor } from './grammars';

/** Code further down a block than this stays plain. */
const MAX_COLORED_CHARACTERS = 60_000;
const NO_COLORS: Overlay[] = [];

export function CodeView({ block }: { block: CodeBlock }): ReactElement {
  const { excerpt, languageSpans, spans } = block;
  const colors = useCodeColors(excerpt);
  const text = useMemo(() => <Spans spans={overlay(spans, colors)} />, [spans, colors]);
  const title = (
    <>
      {excerpt.language ? <Spans spans={languageSpans} /> : 'text'}
      {excerpt.start > 0 && ', continued'}
    </>
  );
  return (
    <CodeFrame title={title} copy={{ text: excerpt.code, label: 'Copy code' }}>
      <SideScroll>
        <Text selectable variant="code" style={styles.code}>
          {text}
        </Text>
      </SideScroll>
    </CodeFrame>
  );
}

/** None at first, even when they are known: drawing hundreds of spans must not delay a scroll. */
function useCodeColors(excerpt: CodeExcerpt): Overlay[] {
  const scheme = useScheme();
  const { language, code, start, end } = excerpt;
  const grammar = end <= MAX_COLORED_CHARACTERS ? grammarFor(language) : undefined;
  const { data = NO_COLORS } = useQuery({
    queryKey: ['code-colors', grammar && [grammar, scheme, start, code.slice(0, end)]],
    queryFn: grammar
      ? async ({ signal }) => {
          const { colorCode } = await runWhenScrollIdle(() => import('./color-code'), signal);
          return colorCode(excerpt, grammar, scheme, signal);
        }
      : skipToken,
    staleTime: Infinity,
  });
  return useDeferredValue(data, NO_COLORS);
}

const styles = StyleSheet.create({
  // A phone can't draw text of unbounded width, so very long lines wrap after all.
  code: { maxWidth: 1200, paddingHorizontal: 12, paddingVertical: 10, writingDirection: 'ltr' },
});
