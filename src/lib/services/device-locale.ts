export type DeviceLocale = {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};
