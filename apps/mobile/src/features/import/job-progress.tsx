import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/format';
import { Button, IconTile, Note, ProgressBar, Text, type ColorName, type Glyph } from '../../ui';
import type { RunningJob } from './import-jobs';
import { OwnerChoice } from './owner-choice';

interface JobProgressProps {
  title: string;
  glyph: Glyph;
  color: ColorName;
  job: RunningJob;
  onCancel(): void;
}

export function JobProgress({
  title,
  glyph,
  color,
  job,
  onCancel,
}: JobProgressProps): ReactElement {
  const fraction = job.stage === 'uploading' ? job.progress.parsed / (job.progress.total || 1) : 0;
  return (
    <>
      <View style={styles.line}>
        <IconTile glyph={glyph} color={color} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Note>{describeStage(job)}</Note>
        </View>
        <Button
          variant="link"
          label="Cancel"
          disabled={job.stage === 'cancelling'}
          onPress={onCancel}
        />
      </View>
      {job.stage === 'choosing' ? (
        <OwnerChoice owners={job.owners} onChoose={job.choose} />
      ) : (
        <ProgressBar fraction={fraction} label={`Importing: ${title}`} />
      )}
    </>
  );
}

function describeStage(job: RunningJob): string {
  switch (job.stage) {
    case 'counting':
      return 'Checking the file…';
    case 'choosing':
      return 'Whose chats do you want to import?';
    case 'uploading':
      return `Parsed ${formatCount(job.progress.parsed)} / ${formatCount(job.progress.total)} conversations`;
    case 'cancelling':
      return 'Stopping…';
  }
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
