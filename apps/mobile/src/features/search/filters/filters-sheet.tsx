import { SOURCE_LABELS, SOURCES } from '@aforesaid/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Button, Chip, Section, Sheet } from '../../../ui';
import { NO_FILTERS, type Filters } from '../search-params';
import { ChipRow } from './chip-row';
import { DateSection, type RangeEnd } from './date-section';
import { ModelSection } from './model-section';

interface FiltersSheetProps {
  filters: Filters;
  /** On a small phone, the last section starts outside the viewport. */
  showsDatesFirst: boolean;
  onChange(filters: Filters): void;
  onClose(): void;
}

function toggled<T>(chosen: T[] = [], choice: T): T[] | undefined {
  if (!chosen.includes(choice)) return [...chosen, choice];
  const others = chosen.filter(other => other !== choice);
  return others.length > 0 ? others : undefined;
}

export function FiltersSheet({
  filters,
  showsDatesFirst,
  onChange,
  onClose,
}: FiltersSheetProps): ReactElement {
  const [draft, setDraft] = useState(filters);
  const [picking, setPicking] = useState<RangeEnd | null>(null);
  const edit = (changes: Filters): void => setDraft({ ...draft, ...changes });

  function apply(): void {
    onChange(draft);
    onClose();
  }

  function reset(): void {
    setDraft(NO_FILTERS);
    setPicking(null);
    onChange(NO_FILTERS);
  }

  const dateSection = (
    <DateSection range={draft} picking={picking} onPicking={setPicking} onChange={edit} />
  );

  return (
    <Sheet
      title="Filters"
      action={<Button variant="link" label="Reset" onPress={reset} />}
      footer={<Button label="Apply" onPress={apply} />}
      onClose={onClose}
    >
      {showsDatesFirst && dateSection}
      {/* The calendar takes the room of these, so that it opens in view. */}
      {!picking && (
        <>
          <Section title="Source">
            <ChipRow>
              {SOURCES.map(source => {
                const isChosen = draft.source?.includes(source) ?? false;
                return (
                  <Chip
                    key={source}
                    role="checkbox"
                    aria-checked={isChosen}
                    selected={isChosen}
                    label={SOURCE_LABELS[source]}
                    leading={isChosen ? Check : undefined}
                    onPress={() => edit({ source: toggled(draft.source, source) })}
                  />
                );
              })}
            </ChipRow>
          </Section>
          <ModelSection
            chosen={draft.model ?? []}
            onToggle={model => edit({ model: toggled(draft.model, model) })}
          />
        </>
      )}
      {!showsDatesFirst && dateSection}
    </Sheet>
  );
}
