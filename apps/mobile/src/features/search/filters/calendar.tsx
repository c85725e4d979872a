import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { DateTime, type DurationLike } from 'luxon';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LOCALE } from '../../../lib/format';
import { IconButton, makeStyles, RADIUS, Text, TOUCH_TARGET, Touchable } from '../../../ui';
import { toDay } from './date-range';

const WEEKDAY_NAMES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
/** Every month has the same row count, so the arrows don't move between presses. */
const WEEK_COUNT = 6;
/** At a larger scale, two digits don't fit a seventh of a small phone's width. */
const MAX_FONT_SCALE = 1.6;

interface CalendarProps {
  /** The selected day as YYYY-MM-DD. Its month is shown first, or else the current month. */
  day: string | undefined;
  onPick(day: string): void;
}

/**
 * A month grid on luxon. Pickers built on dayjs's timezone plugin fail on a phone outside UTC,
 * because the plugin parses a date format that Hermes rejects.
 */
export function Calendar({ day, onPick }: CalendarProps): ReactElement {
  const styles = useStyles();
  const today = toDay(DateTime.now());
  const [month, setMonth] = useState<DateTime>(() =>
    DateTime.fromISO(day ?? today, { zone: 'utc', locale: LOCALE }).startOf('month')
  );
  const moveBy = (duration: DurationLike): void => setMonth(month.plus(duration));

  function renderDay(date: DateTime): ReactElement {
    const isoDate = toDay(date);
    if (date.month !== month.month) return <View key={isoDate} style={styles.cell} />;

    const isSelected = isoDate === day;
    return (
      <Touchable
        key={isoDate}
        aria-label={`${date.toFormat('LLLL d, y')}${isSelected ? ', selected' : ''}`}
        onPress={() => onPick(isoDate)}
        style={[styles.cell, isoDate === today && styles.today, isSelected && styles.selected]}
      >
        <Text color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {date.day}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          label="Previous year"
          glyph={ChevronsLeft}
          onPress={() => moveBy({ years: -1 })}
        />
        <IconButton
          label="Previous month"
          glyph={ChevronLeft}
          onPress={() => moveBy({ months: -1 })}
        />
        <Text testID="calendar-month" aria-live="polite" variant="strong" style={styles.label}>
          {month.toFormat('LLL y')}
        </Text>
        <IconButton label="Next month" glyph={ChevronRight} onPress={() => moveBy({ months: 1 })} />
        <IconButton label="Next year" glyph={ChevronsRight} onPress={() => moveBy({ years: 1 })} />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_NAMES.map(name => (
          <Text
            key={name}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {name}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

/** Returns WEEK_COUNT weeks, starting with the Sunday on or before `firstOfMonth`. */
function listWeeks(firstOfMonth: DateTime): DateTime[][] {
  const firstSunday = firstOfMonth.minus({ days: firstOfMonth.weekday % 7 });
  return Array.from({ length: WEEK_COUNT }, (_week, weeks) =>
    WEEKDAY_NAMES.map((_name, days) => firstSunday.plus({ weeks, days }))
  );
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: 5 },
  label: { flex: 1, textAlign: 'center' },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: RADIUS.card,
  },
  today: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.primary },
}));
