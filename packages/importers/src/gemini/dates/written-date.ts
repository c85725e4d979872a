import memoizeOne from 'memoize-one';
import { monthNamed } from './month-names';
import { namedOffset, takeNumericOffset } from './zone-offset';

const LONGEST_DATE = 120;
const DAY_MS = 86_400_000;
const BUDDHIST_ERA_YEARS = 543;

const CLOCK = /(?<![\d.])(\d\d?)(?:[:.]|\s+h\s+|시\s+)(\d\d?)(?:[:.]|\s+min\s+|분\s+)(\d\d?)(?!\d)/;
const YEAR = /(?<!\d)\d{4}(?!\d)/;
const WORD = /[\p{L}\p{M}]+/gu;

const words = (list: string): Set<string> => new Set(list.split(/\s+/));
const MORNING = words(`am pg pd sa vm yb paradites πμ ص ጥዋት 오전 午前 上午 凌晨 清晨 早上
  पूर्वाह्न मपू முற்பகல் ಪೂರ್ವಾಹ್ನ ਪੂਦੁ`);
const AFTERNOON = words(`pm ptg md ch nm yh pasdites μμ م ከሰዓት 오후 午後 下午 中午 晚上 傍晚
  अपराह्न मउ பிற்பகல் ಅಪರಾಹ್ನ ਬਾਦੁ`);

/** Unicode puts each script's zero at a multiple of 16, except India's, which are 6 further on. */
function asciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String((code >= 0x900 && code < 0xe00 ? code - 6 : code) % 16);
}

/** Converts the digits of `text` to ASCII, and removes its direction marks. */
function normalizeDigits(text: string): string {
  if (!/[^\s!-~]/.test(text)) return text;
  return text.replace(/\p{Cf}/gu, '').replace(/[^\P{Nd}\d]/gu, asciiDigit);
}

/** Whether a line is a date with a time, even one in words that `readWrittenDate` doesn't know. */
export function looksLikeDate(line: string): boolean {
  if (line.length > LONGEST_DATE) return false;
  const text = normalizeDigits(line);
  return CLOCK.test(text) && YEAR.test(text);
}

/** The Persian year starts at the March equinox, and has 8 leap days in 33 years. */
function persianMidnight(year: number, month: number, day: number): number {
  const daysBefore = (start: number): number => 365 * start + Math.floor((8 * start + 21) / 33);
  const dayOfYear = 30 * (month - 1) + Math.min(month - 1, 6) + day - 1;
  return Date.UTC(2021, 2, 21) + (daysBefore(year) - daysBefore(1400) + dayOfYear) * DAY_MS;
}

function readMidnight(text: string, textWords: string[]): number | null {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const yearAt = numbers.findIndex(number => number.length === 4);
  const year = Number(numbers[yearAt]);
  const others = numbers.filter((_, index) => index !== yearAt).map(Number);
  // No account language writes a numeric month before the day, unless the year comes first.
  const [day, numericMonth] = yearAt === 0 ? others.reverse() : others;
  const isCroatian = text.includes(`${year}.`);
  const month = numericMonth ?? textWords.map(word => monthNamed(word, isCroatian)).find(Boolean);

  if (!year || !day || !month || others.length > 2 || day > 31 || month > 12) return null;
  if (year < 1500) return persianMidnight(year, month, day);
  return Date.UTC(year > 2500 ? year - BUDDHIST_ERA_YEARS : year, month - 1, day);
}

/** What a date says apart from its clock time. */
interface Day {
  /** Epoch seconds of midnight in the date's zone. */
  startSecond: number;
  isMorning: boolean;
  isAfternoon: boolean;
}

/** Memoized because the log is in time order, so consecutive records tend to share their day. */
const readDay = memoizeOne((textWithoutClock: string): Day | null => {
  const text = textWithoutClock
    .replace(/[\s年月日]+/g, ' ')
    .trim()
    .toLowerCase();
  const { rest: dateText, minutes: statedOffset } = takeNumericOffset(text);
  // Dots go, so that "p.m.", "p. m." and the Thai "มี.ค." are one word each.
  const textWords = dateText.replace(/\. (?=m\.)|\./g, '').match(WORD) ?? [];
  const midnight = readMidnight(dateText, textWords);
  if (midnight === null) return null;

  const offsetMinutes = statedOffset ?? namedOffset(textWords, textWithoutClock.includes('年'));
  return {
    startSecond: midnight / 1000 - offsetMinutes * 60,
    isMorning: textWords.some(word => MORNING.has(word)),
    isAfternoon: textWords.some(word => AFTERNOON.has(word)),
  };
});

function getHourOfDay(hour: number, { isMorning, isAfternoon }: Day): number {
  if (isAfternoon) return (hour % 12) + 12;
  return hour === 12 && isMorning ? 0 : hour;
}

/**
 * Epoch seconds of a date as Takeout's pages write it in the account's language, or null.
 * The zone is a fixed offset: Takeout stamps the one in force at export time on every record.
 */
export function readWrittenDate(line: string): number | null {
  if (line.length > LONGEST_DATE) return null;
  const text = normalizeDigits(line);
  const clock = CLOCK.exec(text);
  const day = clock && readDay(text.replace(clock[0], ' '));
  if (!clock || !day) return null;

  const [hour, minute, second] = [Number(clock[1]), Number(clock[2]), Number(clock[3])];
  if (hour > 23 || minute > 59 || second > 59) return null;
  return day.startSecond + (getHourOfDay(hour, day) * 60 + minute) * 60 + second;
}
