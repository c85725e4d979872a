import CalendarGlyph from 'lucide-react-native/icons/calendar';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../lib/format';
import { Button, Chip, Group, Row, Section } from '../../../ui';
import { Calendar } from './calendar';
import { ChipRow } from './chip-row';
import { datePresets, withEnd, type DateRange } from './date-range';

export type RangeEnd = keyof DateRange;

const ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

interface DateSectionProps {
  range: DateRange;
  /** The end whose calendar is open. */
  picking: RangeEnd | null;
  onPicking(end: RangeEnd | null): void;
  onChange(range: DateRange): void;
}

export function DateSection(props: DateSectionProps): ReactElement {
  const { range, picking, onPicking } = props;

  function choose(chosen: DateRange): void {
    props.onChange(chosen);
    onPicking(null);
  }

  return (
    <Section title="Date range">
      <ChipRow>
        {datePresets(DateTime.now()).map(({ label, from, to }) => {
          const isChosen = range.from === from && range.to === to;
          return (
            <Chip
              key={label}
              role="checkbox"
              aria-checked={isChosen}
              selected={isChosen}
              label={label}
              onPress={() => choose(isChosen ? { from: undefined, to: undefined } : { from, to })}
            />
          );
        })}
      </ChipRow>
      <Group>
        {ENDS.map(({ end, label }) => (
          <Row
            key={end}
            label={label}
            value={range[end] ? formatDate(range[end]) : 'Any date'}
            glyph={CalendarGlyph}
            color={picking === end ? 'primary' : 'text'}
            aria-expanded={picking === end}
            onPress={() => onPicking(picking === end ? null : end)}
          />
        ))}
      </Group>
      {picking && (
        <View>
          <Calendar
            key={picking}
            day={range[picking] ?? range.from ?? range.to}
            onPick={day => choose(withEnd(range, picking, day))}
          />

          <View style={styles.links}>
            <Button
              variant="link"
              label="Clear date"
              onPress={() => choose(withEnd(range, picking, undefined))}
            />
            <Button variant="link" label="Done" onPress={() => onPicking(null)} />
          </View>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 2 },
});
