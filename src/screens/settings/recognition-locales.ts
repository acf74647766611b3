/** The languages that speech, scans and the phrase parser all understand. */
export const RECOGNITION_LOCALES = ["en-GB", "en-US", "de-DE", "fr-FR", "es-ES", "es-MX"] as const;
