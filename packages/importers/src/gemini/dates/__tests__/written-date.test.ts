import { describe, expect, it } from 'vitest';
import { looksLikeDate, readWrittenDate } from '../written-date';

const seconds = (iso: string) => Date.parse(iso) / 1000;

const ACCOUNT_LANGUAGES = `af am ar ar-EG az be bg bn bs ca cs cy da de el en en-AU en-CA en-GB
  en-IN en-NZ en-ZA es es-419 es-CO es-US et eu fa fi fil fr fr-CA gl gu he hi hr hu hy id is it
  ja ka kk km kn ko ky lo lt lv mk ml mn mr ms my nb ne nl pa pl pt pt-PT ro ru si sk sl sq sr sv
  sw ta te th tr uk ur uz vi zh zh-HK zh-TW zu`.split(/\s+/);

const ZONES = `Europe/Berlin America/Los_Angeles Asia/Kolkata America/Sao_Paulo Australia/Adelaide
  Asia/Tokyo America/St_Johns Asia/Jakarta Europe/Athens Asia/Kathmandu Europe/London
  America/New_York`.split(/\s+/);

describe('readWrittenDate', () => {
  it.each([
    ['Jun 3, 2026, 7:15:42\u202fPM CEST', '2026-06-03T17:15:42Z'],
    ['Jun 3, 2026, 12:15:42 AM PDT', '2026-06-03T07:15:42Z'],
    ['Jun 3, 2026, 12:15:42 PM GMT+05:30', '2026-06-03T06:45:42Z'],
    ['September 3, 2026 at 9:15:42 AM GMT-3', '2026-09-03T12:15:42Z'],
    ['21 Sept 2026, 19:15:42 BST', '2026-09-21T18:15:42Z'],
    ['03.02.2026, 19:15:42 MEZ', '2026-02-03T18:15:42Z'],
    ['3 de out. de 2026, 19:15:42 BRT', '2026-10-03T22:15:42Z'],
    ['3. 7. 2026 19:15:42\n      SELČ', '2026-07-03T17:15:42Z'],
    ['2026/02/03 19:15:42 JST', '2026-02-03T10:15:42Z'],
    ['2026. 2. 3. 오후 7:15:42 KST', '2026-02-03T10:15:42Z'],
    ['2026. 2. 3. 오전 12:15:42 KST', '2026-02-02T15:15:42Z'],
    ['2026. 2. 3. 오후 7시 5분 2초 KST', '2026-02-03T10:05:02Z'],
    ['2026年2月3日 19:15:42 JST', '2026-02-03T10:15:42Z'],
    ['2026年2月3日 GMT+8 晚上7:15:42', '2026-02-03T11:15:42Z'],
    ['2026年2月3日 下午3:15:42 CST', '2026-02-03T07:15:42Z'],
    ['Feb 3, 2026, 3:15:42 PM CST', '2026-02-03T21:15:42Z'],
    ['3 нояб. 2026 г., 19:15:42 GMT+05:00', '2026-11-03T14:15:42Z'],
  ])('reads %s', (written, iso) => {
    expect(readWrittenDate(written)).toBe(seconds(iso));
  });

  it('applies summer time to a winter date when the page says so', () => {
    expect(readWrittenDate('Jan 9, 2026, 2:00:00 PM CEST')).toBe(seconds('2026-01-09T12:00:00Z'));
  });

  it('takes an unknown zone as UTC', () => {
    expect(readWrittenDate('Jan 9, 2026, 2:00:00 PM XYZT')).toBe(seconds('2026-01-09T14:00:00Z'));
  });

  it.each(ACCOUNT_LANGUAGES)('reads every month as %s writes it', locale => {
    for (const [month, timeZone] of ZONES.entries()) {
      const time = Date.UTC(2024 + (month % 4), month, 3 + 2 * month, (7 * month) % 24, 5, 9);
      const date = new Date(time).toLocaleString(locale, {
        dateStyle: 'medium',
        timeStyle: 'medium',
        timeZone,
      });
      const zone = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' })
        .formatToParts(time)
        .find(part => part.type === 'timeZoneName')!.value;
      expect(readWrittenDate(`${date} ${zone}`), `${date} ${zone}`).toBe(time / 1000);
    }
  });

  it.each(['', 'soon', '9 Qqq 2026, 14:00:00 UTC', '31.13.2026, 14:00:00', '1.1.2026, 25:00:00'])(
    'gives no time for "%s"',
    written => expect(readWrittenDate(written)).toBeNull()
  );
});

describe('looksLikeDate', () => {
  it('knows a date by its shape, whatever the month is called', () => {
    expect(looksLikeDate('9 Qqq 2026, 14:00:00 UTC')).toBe(true);
    expect(looksLikeDate('Attached 2 files.')).toBe(false);
  });
});
