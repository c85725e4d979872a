import { SOURCE_LABELS } from '@aforesaid/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../../ui';
import type { Filters } from '../search-params';
import { ChipRow } from './chip-row';
import { describeDateRange } from './date-range';

/** On narrower phones the three chips fit one line only without their arrows. */
const ARROWS_FROM_WIDTH = 350;

export type FilterName = 'Source' | 'Model' | 'Date range';

interface FilterChipsProps {
  filters: Filters;
  onOpen(filterName: FilterName): void;
  onChange(changes: Filters): void;
}

function describeChoices([first, ...others]: string[] = []): string | undefined {
  return others.length > 0 ? `${first} +${others.length}` : first;
}

export function FilterChips({ filters, onOpen, onChange }: FilterChipsProps): ReactElement {
  const arrow = useWindowDimensions().width >= ARROWS_FROM_WIDTH ? ChevronDown : undefined;
  const sources = filters.source?.map(source => SOURCE_LABELS[source]);
  const chips = [
    { name: 'Source', value: describeChoices(sources), cleared: { source: undefined } },
    { name: 'Model', value: describeChoices(filters.model), cleared: { model: undefined } },
    {
      name: 'Date range',
      value: describeDateRange(filters),
      cleared: { from: undefined, to: undefined },
    },
  ] as const;

  return (
    <ChipRow>
      {chips.map(({ name, value, cleared }) =>
        value ? (
          <Chip
            key={name}
            selected
            label={value}
            aria-label={`${name}: ${value}`}
            clear={{ label: `Clear ${name.toLowerCase()}`, onPress: () => onChange(cleared) }}
            onPress={() => onOpen(name)}
          />
        ) : (
          <Chip key={name} label={name} trailing={arrow} onPress={() => onOpen(name)} />
        )
      )}
    </ChipRow>
  );
}
