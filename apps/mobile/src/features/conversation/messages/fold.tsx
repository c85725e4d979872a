import type { Message } from '@aforesaid/contract';
import { cutSnippet, parseQuery } from '@aforesaid/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../ui';
import type { FoldRow } from './rows';

interface FoldProps {
  row: FoldRow;
  onToggle(row: FoldRow): void;
}

export function Fold({ row, onToggle }: FoldProps): ReactElement {
  const { message, isOpen } = row;
  return (
    <Touchable aria-expanded={isOpen} onPress={() => onToggle(row)} style={styles.fold}>
      <Icon glyph={isOpen ? ChevronDown : ChevronRight} color="muted" size={16} />
      <Text variant="detail" color="muted" numberOfLines={1} style={styles.label}>
        {labelOf(message)}
      </Text>
    </Touchable>
  );
}

function labelOf({ role, kind, content }: Message): string {
  if (kind === 'reasoning') return 'Reasoning';
  if (role === 'system') return 'System prompt';
  const opening = content.slice(0, 200);
  const parts =
    kind === 'attachment'
      ? ['Attachment', opening.split('\n')[0]]
      : ['Tool', cutSnippet(opening, parseQuery('')).text];
  return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 8 },
  label: { flexShrink: 1 },
});
