import { SOURCE_LABELS } from '@aforesaid/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useServices } from '../../services';
import {
  Card,
  CARD_PADDING,
  Icon,
  IconTile,
  makeStyles,
  Note,
  Text,
  tint,
  Touchable,
  useColors,
} from '../../ui';
import { EXPORT_GUIDES } from './export-guides';
import { isRunning } from './import-jobs';
import { ImportSummary } from './import-summary';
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

interface InvitationProps {
  source: ExportSource;
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

function Invitation({ source, busy, disabled, onPress }: InvitationProps): ReactElement {
  const styles = useStyles();
  const { glyph, fileTypes, steps } = EXPORT_GUIDES[source];
  const { muted } = useColors();
  const name = SOURCE_LABELS[source];
  const [showsSteps, setShowsSteps] = useState(false);
  return (
    <>
      <View style={styles.line}>
        <Touchable
          aria-label={`Import from ${name}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.picker}
        >
          <IconTile glyph={glyph} color={source} />
          <View style={styles.words}>
            <Text variant="strong">{name}</Text>
            <Note>{fileTypes}</Note>
          </View>
          {busy ? (
            <ActivityIndicator aria-hidden color={muted} />
          ) : (
            <Icon glyph={Plus} color="muted" />
          )}
        </Touchable>
        {/* Laid over the picker, since one button can't hold another. */}
        <Touchable
          aria-expanded={showsSteps}
          onPress={() => setShowsSteps(!showsSteps)}
          style={styles.help}
        >
          <Text variant="detail" color="primary">
            How to export
          </Text>
        </Touchable>
      </View>
      {showsSteps && (
        <View role="list" style={styles.steps}>
          {steps.map((step, index) => (
            <View key={step} role="listitem" style={styles.step}>
              <Text variant="label" color={source}>
                {index + 1}
              </Text>
              <Text variant="detail" style={styles.words}>
                {step}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  card: { gap: 12 },
  underFile: { borderColor: colors.primary, backgroundColor: tint(colors.primary) },
  line: { margin: -CARD_PADDING, justifyContent: 'center' },
  picker: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: CARD_PADDING },
  words: { flex: 1 },
  help: { position: 'absolute', end: 44, maxWidth: '32%' },
  steps: { gap: 6, paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  step: { flexDirection: 'row', gap: 10 },
}));
