import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, makeStyles, Note, Text, useAnnouncement } from '../../ui';
import { describeCounts } from './counts';
import { FailureList } from './failure-list';
import type { ImportResult } from './run-import';

interface ImportSummaryProps {
  result: ImportResult;
  onDismiss(): void;
}

export function ImportSummary({ result, onDismiss }: ImportSummaryProps): ReactElement {
  const styles = useStyles();
  const { records, error, warning } = result;
  const [problem, advice] = error?.split('\n') ?? [];
  const hasFailures = records.some(({ counts }) => counts.failed > 0);
  const isWhole = !error && !warning && !hasFailures;
  const hasCounts = records.some(({ counts }) => Object.values(counts).some(count => count > 0));
  const headline = problem ?? (isWhole ? 'Import finished' : 'Imported in part');
  useAnnouncement(headline);

  return (
    <View style={styles.summary}>
      <Icon glyph={isWhole ? CircleCheck : CircleAlert} color={isWhole ? 'primary' : 'danger'} />
      <View role={error ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
        <Text variant="strong" color={error ? 'danger' : 'text'}>
          {headline}
        </Text>
        {(hasCounts || !error) && <Text variant="detail">{describeCounts(records)}</Text>}
        {advice !== undefined && <Note>{advice}</Note>}
        {warning !== undefined && <Note>{warning}</Note>}
        {records.some(({ counts }) => counts.skipped > 0) && (
          <Note>Skipped ones are blank or already in your archive.</Note>
        )}
        <FailureList records={records} />
      </View>
      <IconButton
        label="Dismiss"
        glyph={X}
        color="muted"
        size={18}
        onPress={onDismiss}
        style={styles.dismiss}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1, gap: 2 },
  dismiss: { margin: -12 },
}));
