const NO_BREAK_SPACE = '\u00a0';
// A line may end after a dash even before a no-break space. Unlike U+2060, this joiner counts as
// white space, so the text still matches its plain form.
const JOINER = '\ufeff';

const WEEKDAY = '(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)';
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\\b';
const TIME = '\\d\\d:\\d\\d';

const alwaysWhole = new RegExp(
  `\\d ${MONTH}(?: \\d{4})?|${WEEKDAY} \\d\\d? –|[\\d½] (?:days?|given back)\\b`,
  'g',
);

// Each match reaches to the spaces around it, so that its length is all that would share a line.
const wholeIfShort = [
  `${WEEKDAY} \\d\\d?\\s${MONTH}`,
  `\\d – \\d\\d?\\s${MONTH}`,
  `${TIME} – ${TIME}`,
  `, ${TIME}`,
  '\\S [–·]',
].map((words) => new RegExp(`(^|[ \\n])([^ \\n]*${words}[^ \\n]*)`, 'g'));

const bind = (words: string) => words.replace(/– /g, `–${JOINER} `).replace(/ /g, NO_BREAK_SPACE);

/**
 * Keeps a line from ending inside a date or a count of days, or inside a range of up to `room`
 * letters. A longer range may still break, since one too wide for its line would split a word.
 */
export function keepTogether(text: string, room: number): string {
  if (!/[\d½]/.test(text)) return text;
  const bindIfShort = (match: string, before: string, words: string) =>
    words.length <= room ? before + bind(words) : match;
  return wholeIfShort.reduce(
    (bound, pattern) => bound.replace(pattern, bindIfShort),
    text.replace(alwaysWhole, bind),
  );
}
