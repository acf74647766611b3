import { foldText, type Lexicon, type NumberValue, type WordEntry } from "./tokenize";
import type { Language } from "../languages/language";

const MIN_CORRECTED_WORD_LENGTH = 5;
const MIN_SWAP_LENGTH = 6;
/** A shorter word without one of its letters may be another word: "viernes" and "vienes". */
const MIN_OMISSION_LENGTH = 8;
const UMLAUT_SPELLINGS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ß: "ss" };
const WORD_WITH_UMLAUT = /(?<![a-z])[a-z]*[äöüß][a-zäöüß]*/g;

/** A letter, and what text recognition tends to read in its place. */
const MISREADINGS = [
  ["o", "0"],
  ["l", "1"],
  ["l", "i"],
  ["i", "l"],
  ["i", "1"],
  ["m", "rn"],
] as const;

/** Whole tokens that text recognition misreads. A correction keeps the length. */
const MISREAD_TOKENS = [
  ["spm", "5pm"],
  ["lpm", "1pm"],
  ["lst", "1st"],
  ["ler", "1er"],
  ["oo", "00"],
] as const;

/** Reads "one|a, two" as [["one", "a"], ["two"]]. */
export function parseWordTable(table: string): string[][] {
  return table.split(",").map((entry) => entry.split("|").map((word) => word.trim()));
}

function splitWords(words: string): string[] {
  return words.trim().split(/\s+/).map(foldText);
}

function listNumberWords({ numbers }: Language): [string, NumberValue][] {
  const entries: [string, NumberValue][] = [];
  function addWords(words: string[], value: number, isOrdinal = false): void {
    for (const word of words) {
      entries.push([foldText(word), { value, isOrdinal }]);
      entries.push([foldText(spellOutUmlauts(word)), { value, isOrdinal }]);
    }
  }
  const cardinals = parseWordTable(numbers.cardinals);
  cardinals.forEach((words, value) => addWords(words, value));
  parseWordTable(numbers.tens).forEach(([tens = ""], tensIndex) => {
    const tensValue = (tensIndex + 2) * 10;
    addWords([tens], tensValue);
    cardinals.slice(1, 10).forEach((units, unitIndex) => {
      const words = units.flatMap((unit) => numbers.joinTensAndUnit(tens, unit));
      addWords(words, tensValue + unitIndex + 1);
    });
  });
  parseWordTable(numbers.ordinalStems).forEach((stems, index) => {
    const words = stems.flatMap((stem) => numbers.ordinalEndings.map((ending) => stem + ending));
    addWords(words, index + 1, true);
  });
  return entries;
}

function listPrefixes(phrase: string): string[] {
  const words = phrase.split(" ");
  return words.slice(1).map((_, index) => words.slice(0, index + 1).join(" "));
}

function spellOutUmlauts(word: string): string {
  return word.replace(/[äöüß]/g, (letter) => UMLAUT_SPELLINGS[letter] ?? letter);
}

/** The word with one letter misread, or with an inner letter swapped, doubled or left out. */
function listMisspellings(word: string): string[] {
  const misspellings = MISREADINGS.map(([letter, misread]) => word.replace(letter, misread));
  for (let index = 1; index < word.length - 2; index += 1) {
    const [head, letter, tail] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
    if (word.length >= MIN_SWAP_LENGTH)
      misspellings.push(head + tail.charAt(0) + letter + tail.slice(1));
    if (word.length >= MIN_OMISSION_LENGTH)
      misspellings.push(head + tail, head + letter + letter + tail);
  }
  return misspellings;
}

function listCalendarNames({ months, weekdays }: Language): string[] {
  return parseWordTable(`${months},${weekdays}`).map(([name = ""]) => foldText(name));
}

function listRepairableNames(language: Language): string[] {
  return [...listCalendarNames(language), ...splitWords(language.relativeDays)].filter(
    (name) => name.length >= MIN_CORRECTED_WORD_LENGTH,
  );
}

function listJoinedWords(language: Language): [string, number][] {
  const joinableWords = splitWords(language.joinableWords);
  return listRepairableNames(language).flatMap((name) =>
    joinableWords.flatMap((word): [string, number][] => [
      [word + name, word.length],
      [name + word, name.length],
    ]),
  );
}

function listCorrections(language: Language): (readonly [string, string])[] {
  const names = listRepairableNames(language);
  const umlautWords = JSON.stringify(language).match(WORD_WITH_UMLAUT) ?? [];
  return [
    ...names.flatMap((name) => listMisspellings(name).map((typo) => [typo, name] as const)),
    ...umlautWords.map((word) => [spellOutUmlauts(word), foldText(word)] as const),
  ];
}

function listMonths({ months }: Language): [string, number][] {
  return parseWordTable(months).flatMap((names, index) =>
    names.map((name): [string, number] => [foldText(name), index + 1]),
  );
}

function listAbbreviations(language: Language): string[] {
  const monthAbbreviations = parseWordTable(language.months).flatMap((names) => names.slice(1));
  const weekdayAbbreviations = parseWordTable(language.shortWeekdays).flat();
  return splitWords(
    [...monthAbbreviations, ...weekdayAbbreviations, language.abbreviations].join(" "),
  );
}

function buildWordEntries(
  languages: readonly Language[],
  numbers: ReadonlyMap<string, NumberValue>,
): Map<string, WordEntry> {
  const entries = new Map<string, WordEntry>();
  function getEntry(word: string): WordEntry {
    const entry = entries.get(word) ?? {};
    entries.set(word, entry);
    return entry;
  }
  for (const [word, correction] of [...MISREAD_TOKENS, ...languages.flatMap(listCorrections)])
    getEntry(word).correction = correction;
  for (const [word, splitIndex] of languages.flatMap(listJoinedWords))
    getEntry(word).splitIndex = splitIndex;
  for (const [word, number] of numbers) getEntry(word).number = number;
  for (const [word, month] of languages.flatMap(listMonths)) getEntry(word).month = month;
  return entries;
}

/** Where two languages share a word, the later one wins. */
export function buildLexicon(languages: readonly Language[]): Lexicon {
  const numbers = new Map(languages.flatMap(listNumberWords));
  return {
    words: buildWordEntries(languages, numbers),
    numberPrefixes: new Set([...numbers.keys()].flatMap(listPrefixes)),
    ordinalSuffixes: new Set(languages.flatMap(({ numbers }) => splitWords(numbers.suffixes))),
    abbreviations: new Set(languages.flatMap(listAbbreviations)),
    calendarNames: new Set(languages.flatMap(listCalendarNames)),
  };
}
