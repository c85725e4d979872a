import type { ImportRecord } from '@aforesaid/contract';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/session-provider';
import { describeError } from '../../lib/describe-error';
import { formatDate } from '../../lib/format';
import {
  Button,
  CARD_PADDING,
  ErrorText,
  Group,
  IconButton,
  LoadingState,
  Note,
  SourceBadge,
  Text,
} from '../../ui';
import { describeCounts } from './counts';
import { DeleteImportDialog } from './delete-import-dialog';
import { FailureList } from './failure-list';
import { useImports } from './use-imports';

export function ImportHistory(): ReactElement {
  const isOnline = useIsOnline();
  const { data: imports, error, refetch } = useImports();
  const [doomed, setDoomed] = useState<ImportRecord | null>(null);

  if (!imports) {
    if (!isOnline) return <Note>Your imports are listed here when you are back online.</Note>;
    if (!error) return <LoadingState label="Loading imports" />;
    return (
      <>
        <ErrorText message={describeError(error)} />
        <Button variant="secondary" label="Try again" onPress={() => void refetch()} />
      </>
    );
  }

  return (
    <>
      {imports.length === 0 ? (
        <Note>No imports yet. Choose a card above to bring in your first export.</Note>
      ) : (
        <Group>
          {imports.map(record => (
            <View key={record.id} style={styles.row}>
              <ImportFacts record={record} />
              <IconButton
                label={`Delete import ${record.fileName}`}
                glyph={Trash}
                color="muted"
                size={18}
                disabled={!isOnline}
                onPress={() => setDoomed(record)}
              />
            </View>
          ))}
        </Group>
      )}
      {doomed && <DeleteImportDialog record={doomed} onClose={() => setDoomed(null)} />}
    </>
  );
}

function ImportFacts({ record }: { record: ImportRecord }): ReactElement {
  const { status, counts } = record;
  const [problem = 'No reason was given', advice] = record.error?.split('\n') ?? [];
  const isUnderWay = status === 'parsing' || status === 'uploading';
  const hasCounts = status === 'done' || Object.values(counts).some(count => count > 0);
  return (
    <View style={styles.facts}>
      <View style={styles.name}>
        <SourceBadge source={record.source} />
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
          {record.fileName}
        </Text>
      </View>
      {status === 'failed' && (
        <Text variant="detail" color="danger">
          Failed: {problem}
        </Text>
      )}
      {advice !== undefined && <Note>{advice}</Note>}
      {hasCounts && <Note>{describeCounts([record])}</Note>}
      <Note>
        {formatDate(record.createdAt)}
        {isUnderWay && ' · In progress'}
      </Note>
      <FailureList records={[record]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: CARD_PADDING,
    paddingVertical: 12,
  },
  facts: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 3 },
  fileName: { flexShrink: 1 },
});
