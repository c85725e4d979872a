import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../ui';
import { isRunning } from './import-jobs';
import { ImportSummary } from './import-summary';
import { JobProgress } from './job-progress';
import { useImportJob } from './use-import-job';

const TITLE = 'Aforesaid archive';

/** A small link that grows into a card while one of our own downloads is imported. */
export function RestoreArchive(): ReactElement {
  const { job, canStart, start, cancel, dismiss } = useImportJob('aforesaid');

  if (isRunning(job)) {
    return (
      <Card style={styles.card}>
        <JobProgress
          title={TITLE}
          glyph={ArchiveRestore}
          color="primary"
          job={job}
          onCancel={cancel}
        />
      </Card>
    );
  }
  return (
    <>
      <Touchable disabled={!canStart} onPress={() => void start()} style={styles.link}>
        <Icon glyph={ArchiveRestore} color="primary" size={16} />
        <Text variant="detail" color="primary">
          Restore an Aforesaid archive
        </Text>
      </Touchable>
      {job && (
        <Card style={styles.card}>
          <Text variant="strong">{TITLE}</Text>
          <ImportSummary result={job.result} onDismiss={dismiss} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    marginVertical: -8,
    marginStart: 2,
  },
});
