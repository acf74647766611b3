const DAY_OF_MONTH_RULE =
  /^(?:every|jeden|tous les|chaque|cada(?: día)?) (\d\d?)(?:st|nd|rd|th|er|\.)?(?=$| (?:at|um|à|a las) )/i;
const FIRST_DAY_RULE = /^every (?:first|1st) day(?=$| at )/i;
const LAST_DAY_RULE = /^every last day(?=$| at )/i;
/** Excel saves "5 Oct 2026" as "5-Oct-26", or as "05. Okt 26". */
const SPREADSHEET_DATE = /^(\d\d?)(?:-|\. )(\p{L}{3,5})\.?[- ](\d\d)$/u;
const ONE_DIGIT_HOUR = /(^|\s)(\d:\d\d)(?!\d|\s*[ap]\.?m)/i;
const RULES_BY_DAY_PART = new Map([
  ["every morning", "every day at 09:00"],
  ["every afternoon", "every day at 12:00"],
  ["every evening", "every day at 19:00"],
  ["every night", "every day at 22:00"],
]);

/** Rewrites Todoist's own shorthands as phrases that the task parser reads with the same meaning. */
export function normalizeTodoistDate(cell: string): string {
  const text = cell
    // "every! day" repeats from the completion, which is the nearest to Fernday's own rule.
    .replace("!", "")
    .replace(/\s*@\s*/, " at ")
    .replace(SPREADSHEET_DATE, "$1 $2 20$3")
    // The parser would take a leading "15. " for the number of a list item.
    .replace(/^(\d\d?)\. /, "$1 ")
    .replace(/^ev /i, "every ")
    .replace(FIRST_DAY_RULE, "every 1")
    .replace(LAST_DAY_RULE, "every 31")
    .replace(DAY_OF_MONTH_RULE, "every month on the $1th")
    // The parser would take "6:30" for the evening.
    .replace(ONE_DIGIT_HOUR, (_match, space: string, time: string) => `${space}0${time}`);
  return RULES_BY_DAY_PART.get(text.toLowerCase()) ?? text;
}
