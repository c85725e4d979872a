import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../lib/describe-error';
import { formatCount, formatModel } from '../../../lib/format';
import { Button, Group, LoadingState, Note, Row, Section } from '../../../ui';
import { useModels } from '../use-models';

const SHOWN_AT_FIRST = 4;

interface ModelSectionProps {
  chosen: string[];
  onToggle(model: string): void;
}

export function ModelSection({ chosen, onToggle }: ModelSectionProps): ReactElement {
  const models = useModels();
  const [showsAll, setShowsAll] = useState(false);
  // These stay listed when unticked, and even if the archive no longer has them.
  const [chosenAtFirst] = useState(chosen);

  const counts = new Map<string, number>();
  for (const { model, count } of models.data ?? []) {
    const name = formatModel(model);
    counts.set(name, (counts.get(name) ?? 0) + count);
  }
  const all = [...new Set([...counts.keys(), ...chosenAtFirst])];
  const few = all.filter((name, rank) => rank < SHOWN_AT_FIRST || chosenAtFirst.includes(name));
  const isFolded = !showsAll && all.length > few.length + 1;

  return (
    <Section title="Model">
      {all.length > 0 && (
        <Group>
          {(isFolded ? few : all).map(name => {
            const isChosen = chosen.includes(name);
            return (
              <Row
                key={name}
                role="checkbox"
                aria-checked={isChosen}
                label={name}
                value={models.data && formatCount(counts.get(name) ?? 0)}
                glyph={isChosen ? SquareCheck : Square}
                glyphColor={isChosen ? 'primary' : 'muted'}
                onPress={() => onToggle(name)}
              />
            );
          })}
        </Group>
      )}
      {isFolded && (
        <Button
          variant="link"
          label={`Show all ${formatCount(all.length)} models`}
          onPress={() => setShowsAll(true)}
          style={styles.link}
        />
      )}
      {models.isPending && <LoadingState label="Loading models" />}
      {models.data?.length === 0 && <Note>Models appear here after your first import.</Note>}
      {models.isLoadingError && (
        <>
          <Note>Couldn't load your models. {describeError(models.error)}</Note>
          <Button
            variant="link"
            label="Try again"
            onPress={() => models.refetch()}
            style={styles.link}
          />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginStart: 2, marginVertical: -6 },
});
