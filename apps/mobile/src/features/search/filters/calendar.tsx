import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { DateTime } from 'luxon';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import DatePicker, { type DateType } from 'react-native-ui-datepicker';
import { Icon, makeStyles, RADIUS, TOUCH_TARGET, typography } from '../../../ui';
import { toDay } from './date-range';

const WEEKDAYS_HEIGHT = 26;
const HEIGHT = WEEKDAYS_HEIGHT + 6 * TOUCH_TARGET;

const ARROWS = {
  IconPrev: <Icon glyph={ChevronLeft} color="primary" />,
  IconNext: <Icon glyph={ChevronRight} color="primary" />,
};

interface CalendarProps {
  /** YYYY-MM-DD. The calendar opens at this day, or else at today. */
  day: string | undefined;
  onPick(day: string): void;
}

export function Calendar({ day, onPick }: CalendarProps): ReactElement {
  // The picker jumps back to the month of `day` whenever it is given a new onChange.
  const latestOnPick = useRef(onPick);
  useEffect(() => {
    latestOnPick.current = onPick;
  });
  const onChange = useCallback(({ date }: { date: DateType }) => {
    if (date instanceof Date) latestOnPick.current(toDay(DateTime.fromJSDate(date)));
  }, []);

  return (
    <DatePicker
      mode="single"
      date={day}
      onChange={onChange}
      containerHeight={HEIGHT}
      weekdaysHeight={WEEKDAYS_HEIGHT}
      components={ARROWS}
      styles={useStyles()}
    />
  );
}

const useStyles = makeStyles(colors => {
  const control = {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const cell = { borderRadius: RADIUS.card };
  const label = { ...typography.body, color: colors.text };
  const link = { ...typography.strong, color: colors.primary };
  const chosen = { backgroundColor: colors.primary };
  const chosenLabel = { ...typography.strong, color: colors.onPrimary };
  return {
    button_prev: control,
    button_next: control,
    month_selector: control,
    month_selector_label: link,
    year_selector: control,
    year_selector_label: link,
    weekday_label: { ...typography.caption, color: colors.muted },
    day: cell,
    day_label: label,
    today: { backgroundColor: colors.raised },
    selected: chosen,
    selected_label: chosenLabel,
    month: cell,
    month_label: label,
    selected_month: chosen,
    selected_month_label: chosenLabel,
    year: cell,
    year_label: label,
    active_year: chosen,
    active_year_label: chosenLabel,
  };
});
