import { createContext, use, useMemo, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n } from "@/i18n/create-i18n";
import { createFormatters, type Formatters } from "@/i18n/formatters";
import type { DeviceLocale } from "@/lib/services/device-locale";

import { useForegroundEffect } from "./use-foreground-effect";

type LocaleContextValue = { locale: DeviceLocale; formatters: Formatters };

const LocaleContext = createContext<LocaleContextValue | null>(null);

type LocaleProviderProps = { getDeviceLocale: () => DeviceLocale; children: ReactNode };

export function LocaleProvider({ getDeviceLocale, children }: LocaleProviderProps): ReactNode {
  const [locale, setLocale] = useState(getDeviceLocale);

  // Android changes the language and the clock format without restarting the app.
  useForegroundEffect(() => {
    const currentLocale = getDeviceLocale();
    if (JSON.stringify(currentLocale) !== JSON.stringify(locale)) setLocale(currentLocale);
  });

  const i18n = useMemo(() => createI18n(locale.languageTag), [locale.languageTag]);
  const value = useMemo(
    () => ({ locale, formatters: createFormatters(locale, i18n.t) }),
    [locale, i18n],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={value}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

function useLocaleContext(): LocaleContextValue {
  const value = use(LocaleContext);
  if (value === null) throw new Error("useLocaleContext requires a LocaleProvider");
  return value;
}

export function useDeviceLocale(): DeviceLocale {
  return useLocaleContext().locale;
}

export function useFormatters(): Formatters {
  return useLocaleContext().formatters;
}
