import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, RADIUS } from '../../../ui';
import type { TableBlock } from './blocks';
import { columnWidths } from './column-widths';
import { SideScroll } from './side-scroll';
import { TextView } from './text-view';

const FONT_SIZE = 13;
const CELL_PADDING = 8;

export function TableView({ block }: { block: TableBlock }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columns = columnWidths(block).map(({ least, wanted }) => ({
    width: Math.ceil(least * FONT_SIZE * fontScale) + 2 * CELL_PADDING,
    flexGrow: wanted,
  }));
  const alignments = block.align.map(textAlign => textAlign && { textAlign });

  return (
    <View style={styles.frame}>
      <SideScroll isRtl={block.isRtl}>
        <View role="table">
          {block.rows.map((cells, row) => (
            <View
              key={row}
              role="row"
              style={[block.isRtl ? styles.reversedRow : styles.row, row > 0 && styles.divided]}
            >
              {cells.map((cell, column) => (
                <View
                  key={column}
                  role={row === 0 ? 'columnheader' : 'cell'}
                  style={[styles.cell, columns[column]]}
                >
                  <TextView block={cell} style={[styles.text, alignments[column]]} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </SideScroll>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    borderRadius: RADIUS.code,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 7 },
  text: { fontSize: FONT_SIZE, lineHeight: 19 },
}));
