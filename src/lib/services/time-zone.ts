/**
 * Hermes caches the time zone for the life of the JavaScript runtime, and React Native never resets
 * that cache, so `Date` keeps the previous zone until the app's JavaScript is loaded again.
 */
export type TimeZoneMonitor = {
  hasChangedSinceLoad: () => boolean;
  reloadApp: () => Promise<void>;
};
