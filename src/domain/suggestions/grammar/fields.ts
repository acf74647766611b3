import type { Recurrence } from "@/domain/task/task";

import type { PhraseKind } from "../suggestion";

/** A "context" phrase claims words that look like a value and are not, such as "Chapter 3.4". */
export type MatchKind = PhraseKind | "context";

export type DayPart = "morning" | "afternoon" | "evening" | "night";

/** A rule whose words show a nearby phrase to be a look-alike: "dilute" for "1:10". */
export type CueName = "ratioCue" | "aspectCue" | "amountCue" | "anniversaryCue" | "pastEventCue";

type DateFields = {
  year?: number;
  /** Two digits that are the year only if that year is near: "5 March 27". */
  shortYear?: number;
  /** The year without its century, which was spoken: "twenty twenty-seven". */
  yearOfCentury?: number;
  month?: number;
  day?: number;
  /** 0 is Sunday. */
  weekday?: number;
  /** Counts days, or occurrences of `weekday`, within a month. -1 is the last one. */
  nth?: number;
  dayOffset?: number;
  weekOffset?: number;
  monthOffset?: number;
  yearOffset?: number;
  /** `count` times `unitDays` or `unitMonths` is added to the date. */
  count?: number;
  unitDays?: number;
  unitMonths?: number;
  /** The 3 of "two weeks and three days". */
  extraDays?: number;
  isSubtracted?: boolean;
  /** The base date is the first of the `count`: "three Fridays from now". */
  countsBase?: boolean;
  /** `weekday` may be today; otherwise it is the next one after today. */
  includesToday?: boolean;
  /** Holds the weekday to pick in the resulting week: "Tuesday in two weeks". */
  target?: Fields;
  /** The date from which `nth` and `weekday` count: "the first Monday after 1 March". */
  origin?: Fields;
  /** A repeat that a task cannot hold. It gives its next date, and its words stay in the title. */
  isUnsupportedRepeat?: boolean;
  /** It names several days, each of which can be a task that repeats. */
  hasSeveralDays?: boolean;
  /** The month in which a repeat starts. Without a repeat it gives no date. */
  isStartMonth?: boolean;
  role?: "deadline" | "attribute" | "possessive";
};

type TimeFields = {
  hour?: number;
  minute?: number;
  /** Hour and minute as one number: 730. */
  compactTime?: number;
  minutesAfter?: number;
  minutesBefore?: number;
  meridiem?: "am" | "pm";
  dayPart?: DayPart;
  /** The half of the day that an activity such as "dinner" suggests. */
  likelyMeridiem?: "am" | "pm";
  /** The hour is on the 24-hour clock even when it is below 13: "06:30". */
  isLiteralHour?: boolean;
  /** Written as on a digital clock, "8:30", and not as spoken, "half eight". */
  isDigital?: boolean;
  /** The time is now plus the duration fields. */
  isFromNow?: boolean;
};

type DurationFields = {
  hours?: number;
  tenths?: number;
  hundredths?: number;
  quarters?: number;
  minutes?: number;
  hundredMinutes?: number;
};

/** What a template captured. A sequence merges the fields of its parts, and later ones win. */
export type Fields = DateFields &
  TimeFields &
  DurationFields &
  Partial<Pick<Recurrence, "frequency" | "interval">> & {
    kind?: MatchKind;
    /** The end of a range of dates or times. */
    end?: Fields;
    isNotUrgent?: boolean;
    cue?: CueName;
  };

/** A template, a list of alternatives, or alternatives with the fields that each one sets. */
export type RuleDefinition = string | string[] | Record<string, Fields>;
