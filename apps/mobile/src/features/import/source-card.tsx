import { SOURCE_LABELS } from '@aforesaid/contract';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services';
import { Card, makeStyles, tint } from '../../ui';
import { EXPORT_GUIDES } from './export-guides';
import { isRunning } from './import-jobs';
import { ImportSummary } from './import-summary';
import { Invitation } from './invitation';
import { JobProgress } from './job-progress';
import type { ExportSource } from './run-import';
import { useImportJob } from './use-import-job';

/** One assistant's card: pick or drop its export, follow the import, read the summary. */
export function SourceCard({ source }: { source: ExportSource }): ReactElement {
  const styles = useStyles();
  const DropTarget = useServices().platform.desktop?.DropTarget;
  const { job, canStart, isPicking, start, cancel, dismiss } = useImportJob(source);
  const [isFileOver, setIsFileOver] = useState(false);

  const card = (
    <Card
      role="group"
      aria-label={SOURCE_LABELS[source]}
      style={[styles.card, isFileOver && styles.underFile]}
    >
      {isRunning(job) ? (
        <JobProgress
          title={SOURCE_LABELS[source]}
          glyph={EXPORT_GUIDES[source].glyph}
          color={source}
          job={job}
          onCancel={cancel}
        />
      ) : (
        <Invitation
          source={source}
          busy={isPicking}
          disabled={!canStart}
          onPress={() => void start()}
        />
      )}
      {job?.stage === 'ended' && <ImportSummary result={job.result} onDismiss={dismiss} />}
    </Card>
  );

  if (!DropTarget) return card;
  return (
    <DropTarget disabled={!canStart} onHover={setIsFileOver} onDrop={picked => void start(picked)}>
      {card}
    </DropTarget>
  );
}

const useStyles = makeStyles(colors => ({
  card: { gap: 12 },
  underFile: { borderColor: colors.primary, backgroundColor: tint(colors.primary) },
}));
