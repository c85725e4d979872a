/**
 * Hours east of UTC. A name that several zones share (IST, BST, AST) always means the same
 * one here, and an unknown name means UTC, so that a file gives the same ids on every device.
 */
const ZONE_NAMES: [hours: number, names: string][] = [
  [-10, 'HST HAST'],
  [-9, 'AKST HDT HADT'],
  [-8, 'PST AKDT HNP'],
  [-7, 'MST PDT HNR HAP'],
  [-6, 'CST MDT HNC HAR'],
  [-5, 'EST CDT HNE HAC COT PET ECT ACT'],
  [-4, 'AST EDT HNA HAE AMT BOT CLT PYT VET GYT'],
  [-3.5, 'NST HNT'],
  [-3, 'ADT HAA BRT ART CLST PYST UYT SRT'],
  [-2.5, 'NDT HAT'],
  [-2, 'BRST'],
  [-1, 'AZOT'],
  [1, 'CET MEZ SEČ BST WEST WESZ WAT'],
  [2, 'CEST MESZ SELČ EET OEZ SAST CAT'],
  [3, 'EEST OESZ MSK EAT TRT TSİ'],
  [4, 'GST'],
  [5, 'PKT'],
  [5.5, 'IST'],
  [5.75, 'NPT'],
  [7, 'WIB ICT'],
  [8, 'AWST HKT MYT PHT SGT WITA'],
  [9, 'JST KST WIT'],
  [9.5, 'ACST'],
  [10, 'AEST CHST'],
  [10.5, 'ACDT'],
  [11, 'AEDT'],
  [12, 'NZST'],
  [13, 'NZDT'],
];

const NAMED_OFFSETS = new Map(
  ZONE_NAMES.flatMap(([hours, names]) =>
    names.split(' ').map(name => [name.toLowerCase(), hours * 60] as const)
  )
);

const CHINA_OFFSET = 8 * 60;

/** "GMT+5:30", where "GMT" can be translated. A hyphen elsewhere belongs to the date. */
const NUMERIC_OFFSET = /([+−–]|(?<=gmt|utc)-|(?<!\d)-(?=[\d:.]+\D*$))(\d\d?)(?:[:.]?(\d\d))?(?!\d)/;

/** Takes an offset out of a lower-case date, where its digits would be mistaken for the day. */
export function takeNumericOffset(text: string): { rest: string; minutes?: number } {
  const match = NUMERIC_OFFSET.exec(text);
  if (!match) return { rest: text };
  const [, sign, hours, minutes = 0] = match;
  return {
    rest: text.replace(NUMERIC_OFFSET, ' '),
    minutes: (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)),
  };
}

/** Minutes east of UTC of the zone that one of a date's lower-case words names. */
export function namedOffset(words: string[], isChinese: boolean): number {
  const name = words.findLast(word => NAMED_OFFSETS.has(word)) ?? '';
  return isChinese && name === 'cst' ? CHINA_OFFSET : (NAMED_OFFSETS.get(name) ?? 0);
}
