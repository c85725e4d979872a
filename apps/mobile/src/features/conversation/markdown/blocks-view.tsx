import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Text } from '../../../ui';
import { CodeView } from '../code/code-view';
import { DisplayFormula } from '../math/formula';
import type { Block, ListBlock, QuoteBlock } from './blocks';
import { RIGHT_TO_LEFT_MARK } from './direction';
import { TableView } from './table-view';
import { TextView } from './text-view';

export const BLOCK_GAP = 10;
/** As wide as a digit, so that "9." and "10." align. */
const FIGURE_SPACE = '\u2007';

interface BlocksViewProps {
  blocks: Block[];
  isTight?: boolean;
}

export const BlocksView = memo(function BlocksView({
  blocks,
  isTight,
}: BlocksViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={isTight ? styles.tightBlocks : styles.blocks}>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </View>
  );
});

function BlockView({ block }: { block: Block }): ReactElement {
  const styles = useStyles();
  switch (block.type) {
    case 'text':
      return <TextView block={block} />;
    case 'code':
      return <CodeView block={block} />;
    case 'math':
      return <DisplayFormula span={block.span} />;
    case 'quote':
      return <QuoteView block={block} />;
    case 'list':
      return <ListView block={block} />;
    case 'table':
      return <TableView block={block} />;
    case 'rule':
      return <View role="separator" style={styles.rule} />;
  }
}

function QuoteView({ block }: { block: QuoteBlock }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.quote, block.isRtl ? styles.barAtRight : styles.barAtLeft]}>
      <BlocksView blocks={block.blocks} />
    </View>
  );
}

function ListView({ block: { items, isRtl } }: { block: ListBlock }): ReactElement {
  const styles = useStyles();
  const markerLength = items.at(-1)?.marker.length ?? 0;
  return (
    <View role="list" style={styles.list}>
      {items.map(({ marker, isDone, blocks }, index) => (
        <View key={index} role="listitem" style={[styles.item, isRtl && styles.reversed]}>
          {isDone === undefined ? (
            <Text style={styles.marker}>
              {isRtl && RIGHT_TO_LEFT_MARK}
              {marker.padStart(markerLength, FIGURE_SPACE)}
            </Text>
          ) : (
            <View accessible role="img" aria-label={isDone ? 'Done' : 'To do'} style={styles.box}>
              <Icon
                glyph={isDone ? SquareCheck : Square}
                color={isDone ? 'primary' : 'muted'}
                size={18}
              />
            </View>
          )}
          <BlocksView blocks={blocks} isTight />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  blocks: { gap: BLOCK_GAP },
  tightBlocks: { flexGrow: 1, flexShrink: 1, gap: 4 },
  rule: { height: 1, marginVertical: 4, backgroundColor: colors.muted, opacity: 0.3 },
  quote: { borderColor: colors.muted },
  barAtLeft: { borderLeftWidth: 3, paddingLeft: 12 },
  barAtRight: { borderRightWidth: 3, paddingRight: 12 },
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: 8 },
  reversed: { flexDirection: 'row-reverse' },
  marker: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  box: { paddingTop: 2 },
}));
