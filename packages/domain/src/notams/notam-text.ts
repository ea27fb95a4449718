import type { NotamCategory } from './notam';

/** The first match decides. */
const CATEGORY_PATTERNS: [NotamCategory, RegExp][] = [
  [
    'tfr',
    /\bTFR\b|\b(FLIGHT|FLT) RESTRICT|\bSECURITY INSTRUCTIONS\b|\b(91\.(13[789]|14[1345])|99\.7)\b(?! ?FT)/,
  ],
  ['uas', /\b(S?UAS|UNMANNED|DRONES?)\b/],
  // Procedures, routes and ADS-B outages mention obstacles and airspace without being about them.
  ['other', /^(PART \d+ OF \d+ )?(\w{3,4} )?(\w\w\.\.)?(IAP|SID|STAR|ODP|ROUTE|AIRSPACE ADS-B)\b/],
  ['airspace', /\bAIRSPACE\b|\bNAV (GPS|GNSS)\b/],
  ['obstacle', /\b(OBST|OBSTACLE|OBSTRUCTION|CRANE|TOWER LGT)\b/],
];

/** A line break before an ICAO field ("E) "), a list item ("B. ", "2. ") or the next part. */
const PARAGRAPH_BREAK_PATTERN = /\n(?= *(?:[A-Z][).]|\d{1,2}\.|PART \d+ OF) )/;
const TRAILING_PERIOD_PATTERN = / ?\d{10}-(\d{10}(EST)?|PERM)$/;

/** Published text is wrapped at a fixed width, so a phrase can span lines. */
export function unwrapText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Like `unwrapText`, with one line for each paragraph. */
export function unwrapParagraphs(text: string): string {
  return text.split(PARAGRAPH_BREAK_PATTERN).map(unwrapText).join('\n');
}

/** Removes the effective times, such as "2701010000-2702010000EST", from the end of `text`. */
export function removeEffectiveTimes(text: string): string {
  return text.replace(TRAILING_PERIOD_PATTERN, '');
}

export function classifyNotamText(text: string): NotamCategory {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}
